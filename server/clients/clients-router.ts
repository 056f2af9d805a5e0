import { sql } from 'drizzle-orm';
import { clients, users } from '@/drizzle/schema';
import { fold } from '@shared/domain/text';
import { clientCreate } from '@shared/schemas/clients';
import { only } from '../db/rows';
import { ownerProcedure, router } from '../trpc';

export const clientsRouter = router({
  create: ownerProcedure.input(clientCreate).mutation(({ ctx, input: { commandId, ...client } }) =>
    ctx.write(commandId, async ({ tx, business, now }) =>
      only(
        await tx
          .insert(clients)
          .values({
            ...client,
            businessId: business.id,
            foldedName: fold(client.name),
            linkedUserId: sql`(select id from ${users} where phone = ${client.phone})`,
            createdAt: now,
          })
          .returning(),
      ),
    ),
  ),
});
