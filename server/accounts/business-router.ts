import { businesses } from '@/drizzle/schema';
import { BUSINESS_DEFAULTS } from '@shared/domain/business';
import { DEFAULT_TIME_ZONE } from '@shared/domain/zone';
import { t } from '@shared/i18n';
import { businessCreate } from '@shared/schemas/account';
import { conflict } from '../errors';
import { router, userProcedure } from '../trpc';

export const businessRouter = router({
  create: userProcedure.input(businessCreate).mutation(async ({ ctx, input }) => {
    const [business] = await ctx.db
      .insert(businesses)
      .values({
        ...BUSINESS_DEFAULTS,
        ...input,
        timeZone: input.timeZone ?? DEFAULT_TIME_ZONE,
        ownerUserId: ctx.user.id,
        createdAt: ctx.now,
      })
      .onConflictDoNothing()
      .returning();
    if (!business) throw conflict(t('account.businessExists'), 'businessExists');
    return business;
  }),
});
