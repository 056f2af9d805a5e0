import { eq } from 'drizzle-orm';
import { businesses, type Business } from '@/drizzle/schema';
import { t } from '@shared/i18n';
import { Refusal } from '../errors';
import type { Caller } from '../runtime';

export interface Owner extends Caller {
  business: Business;
}

export async function findOwnBusiness({ db, user }: Caller): Promise<Business | undefined> {
  const [business] = await db.select().from(businesses).where(eq(businesses.ownerUserId, user.id));
  return business;
}

/** 404 for a caller with no business: no record that they could name is theirs. */
export async function asOwner(caller: Caller): Promise<Owner> {
  const business = await findOwnBusiness(caller);
  if (!business) throw new Refusal('NOT_FOUND', t('operations.noBusiness'), { reason: 'noBusiness' });
  return { ...caller, business };
}
