import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api, type ApiError } from '@/lib/api';
import type { SentCode } from '@/lib/api/client';
import { deleteAccount, signIn } from '@/lib/session';

const meta = { refresh: false };

export function useRequestCode(): UseMutationResult<SentCode, ApiError, { phone: string }> {
  return useMutation({ mutationFn: ({ phone }) => api.requestCode(phone), meta });
}

/** On success `useSession().status` goes through `loading` to `signedIn`. */
export function useVerifyCode(): UseMutationResult<void, ApiError, { phone: string; code: string }> {
  return useMutation({ mutationFn: ({ phone, code }) => signIn(phone, code), meta });
}

export function useDeleteAccount(): UseMutationResult<void, ApiError, void> {
  return useMutation({ mutationFn: deleteAccount, meta });
}
