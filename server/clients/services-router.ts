import { services } from '@/drizzle/schema';
import { serviceCreate } from '@shared/schemas/clients';
import { only } from '../db/rows';
import { ownerProcedure, router } from '../trpc';

export const servicesRouter = router({
  create: ownerProcedure.input(serviceCreate).mutation(({ ctx, input: { commandId, ...service } }) =>
    ctx.write(commandId, async ({ tx, business, now }) =>
      only(
        await tx
          .insert(services)
          .values({ ...service, businessId: business.id, createdAt: now })
          .returning(),
      ),
    ),
  ),
});
