import { trpc, type RouterOutputs } from '@/lib/api';

type Attention = RouterOutputs['charges']['attention'];

const NOTHING: Attention = { toReviewCount: 0, owedCount: 0 };

/** Receipts to review as a professional, and charges to pay as a client. Zero until they are known. */
export function useAttention(): Attention {
  return trpc.charges.attention.useQuery().data ?? NOTHING;
}
