import * as inputs from '@shared/schemas/charges';
import { anyPage, byId } from '@shared/schemas/fields';
import { only } from '../db/rows';
import { ownerProcedure, router, userProcedure } from '../trpc';
import { editCharge, voidCharge } from './amend';
import { chargeDetail, listCurrentDetails } from './charge-detail';
import { loadAsSeen, loadOneAsSeen } from './charge-guards';
import { chargeView, type ChargeView, type LoadedCharge } from './charge-view';
import { listMine, listMinePaid, listStatement } from './client-charges';
import { recordPayments, rejectReceipts } from './decisions';
import { issueByHand, waiveInDraft } from './issue';
import { listMonth } from './month-list';
import { countAttention, listDebtors, setupProgress, twelveMonths } from './overviews';
import { previewClient, previewMonth } from './preview';
import { revertPayment, undoDecision } from './reversals';
import { settleSessions } from './settle-sessions';

const asList = (changed: LoadedCharge[]): { charges: ChargeView[] } => ({ charges: changed.map(chargeView) });

const coveredBy = <Seen>({ receiptId, charges }: { receiptId: string; charges: Seen[] }) =>
  charges.map((seen) => ({ ...seen, receiptId }));

export const chargesRouter = router({
  get: userProcedure.input(byId).query(({ ctx, input }) => chargeDetail(ctx, input.id)),
  mine: userProcedure.input(anyPage).query(({ ctx, input }) => listMine(ctx, input)),
  minePaid: userProcedure.input(anyPage).query(({ ctx, input }) => listMinePaid(ctx, input)),
  statement: userProcedure.input(inputs.statement).query(({ ctx, input }) => listStatement(ctx, input)),
  attention: userProcedure.query(({ ctx }) => countAttention(ctx)),

  month: ownerProcedure.input(inputs.monthList).query(({ ctx, input }) => listMonth(ctx, input)),
  details: ownerProcedure.input(anyPage).query(({ ctx, input }) => listCurrentDetails(ctx, input)),
  debtors: ownerProcedure.input(anyPage).query(({ ctx, input }) => listDebtors(ctx, input)),
  history: ownerProcedure.input(inputs.byMonth).query(({ ctx, input }) => twelveMonths(ctx, input.month)),
  setup: ownerProcedure.query(({ ctx }) => setupProgress(ctx)),

  preview: ownerProcedure.input(inputs.byMonth).query(({ ctx, input }) => previewMonth(ctx, input.month)),
  draft: ownerProcedure
    .input(inputs.clientMonth)
    .query(({ ctx, input }) => previewClient(ctx, input.clientId, input.month)),
  waive: ownerProcedure
    .input(inputs.draftWaive)
    .mutation(({ ctx, input }) => ctx.write(input.commandId, (write) => waiveInDraft(write, input))),
  settleSessions: ownerProcedure
    .input(inputs.sessionsSettle)
    .mutation(({ ctx, input }) => ctx.write(input.commandId, (write) => settleSessions(write, input))),

  create: ownerProcedure
    .input(inputs.chargeCreate)
    .mutation(({ ctx, input }) =>
      ctx.write(input.commandId, (write) => issueByHand(write, input).then(chargeView)),
    ),
  edit: ownerProcedure
    .input(inputs.chargeEdit)
    .mutation(({ ctx, input }) =>
      ctx.write(input.commandId, (write) => editCharge(write, input).then(chargeView)),
    ),
  void: ownerProcedure
    .input(inputs.chargeVoid)
    .mutation(({ ctx, input }) =>
      ctx.write(input.commandId, (write) => voidCharge(write, input).then(chargeView)),
    ),

  markPaid: ownerProcedure
    .input(inputs.markPaid)
    .mutation(({ ctx, input }) =>
      ctx.write(input.commandId, async (write) =>
        chargeView(only(await recordPayments(write, await loadAsSeen(write, [input], 'markPaid'), input))),
      ),
    ),
  markManyPaid: ownerProcedure
    .input(inputs.markManyPaid)
    .mutation(({ ctx, input }) =>
      ctx.write(input.commandId, async (write) =>
        asList(await recordPayments(write, await loadAsSeen(write, input.charges, 'markPaid'), input)),
      ),
    ),
  approveReceipt: ownerProcedure
    .input(inputs.approveReceipt)
    .mutation(({ ctx, input }) =>
      ctx.write(input.commandId, async (write) =>
        asList(await recordPayments(write, await loadAsSeen(write, coveredBy(input), 'markPaid'), input)),
      ),
    ),
  reject: ownerProcedure
    .input(inputs.reject)
    .mutation(({ ctx, input }) =>
      ctx.write(input.commandId, async (write) =>
        chargeView(only(await rejectReceipts(write, await loadAsSeen(write, [input], 'reject'), input))),
      ),
    ),
  rejectReceipt: ownerProcedure
    .input(inputs.rejectReceipt)
    .mutation(({ ctx, input }) =>
      ctx.write(input.commandId, async (write) =>
        asList(await rejectReceipts(write, await loadAsSeen(write, coveredBy(input), 'reject'), input)),
      ),
    ),
  revert: ownerProcedure
    .input(inputs.chargeDecision)
    .mutation(({ ctx, input }) =>
      ctx.write(input.commandId, async (write) =>
        chargeView(await revertPayment(write, await loadOneAsSeen(write, input, 'revert'))),
      ),
    ),
  undo: ownerProcedure
    .input(inputs.undo)
    .mutation(({ ctx, input }) =>
      ctx.write(input.commandId, (write) => undoDecision(write, input.undoes).then(asList)),
    ),
});
