import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { signIns, users, type User } from '@/drizzle/schema';
import { claimPhone } from '../clients/linking';
import { signedOut } from '../errors';
import { announceChange } from '../messages/announce';
import type { Caller, Runtime } from '../runtime';
import { countRequest } from './request-rate';

export const SIGN_IN_LIFETIME_MS = 180 * 86_400_000;
// Recording every use would turn each read into a write.
const TOUCH_INTERVAL_MS = 3_600_000;

const hashOf = (tokenId: string): string => createHash('sha256').update(tokenId).digest('base64url');

/** Signs in the owner of a verified number, creating the account and linking its client records. */
export async function startSignIn(runtime: Runtime, phone: string): Promise<{ token: string; user: User }> {
  const now = runtime.clock();
  const tokenId = randomBytes(32).toString('base64url');
  const user = await runtime.store.db.transaction(async (tx) => {
    const account = await claimPhone(tx, phone, now);
    await tx.insert(signIns).values({ tokenHash: hashOf(tokenId), userId: account.id, lastUsedAt: now });
    return account;
  });
  const token = await new SignJWT().setProtectedHeader({ alg: 'HS256' }).setJti(tokenId).sign(runtime.secret);
  return { token, user };
}

/** The caller behind an Authorization header, or 401. */
export async function authenticate(runtime: Runtime, authorization: string | undefined): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1] ?? '';
  const verified = await jwtVerify(token, runtime.secret, { algorithms: ['HS256'] }).catch(() => undefined);
  if (!verified?.payload.jti) throw signedOut();

  const { db } = runtime.store;
  const now = runtime.clock();
  const tokenHash = hashOf(verified.payload.jti);
  await countRequest(tokenHash);
  const [signIn] = await db
    .select({ user: users, lastUsedAt: signIns.lastUsedAt })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(
      and(
        eq(signIns.tokenHash, tokenHash),
        gt(signIns.lastUsedAt, new Date(now.getTime() - SIGN_IN_LIFETIME_MS)),
      ),
    );
  if (!signIn) throw signedOut();

  if (now.getTime() - signIn.lastUsedAt.getTime() > TOUCH_INTERVAL_MS) {
    await db.update(signIns).set({ lastUsedAt: now }).where(eq(signIns.tokenHash, tokenHash));
  }
  return { runtime, db, now, user: signIn.user, tokenHash };
}

/** The token stops working on every server, and the sign-in's devices go with it. */
export async function endSignIn({ db, user, tokenHash }: Caller): Promise<void> {
  await db.delete(signIns).where(eq(signIns.tokenHash, tokenHash));
  await announceChange(db, [user.id]);
}
