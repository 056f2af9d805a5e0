import { trpc } from '@/lib/api';

export const useSaveName = () => trpc.account.update.useMutation();

export const useCreateBusiness = () => trpc.business.create.useMutation();
