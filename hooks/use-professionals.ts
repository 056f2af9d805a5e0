import { trpc, type RouterOutputs } from '@/lib/api';

export type Professional = RouterOutputs['clients']['professionals'][number];

/** One entry for each record that a business keeps under the user's phone. */
export function useProfessionals() {
  const { mutateAsync } = trpc.clients.disown.useMutation();
  return {
    professionals: trpc.clients.professionals.useQuery().data ?? [],
    disown: (clientId: string) => mutateAsync({ id: clientId }),
  };
}
