import { trpc, type RouterOutputs } from '@/lib/api';
import { useCommand } from './use-command';

export type Enrollment = RouterOutputs['enrollments']['get'];
export type SavedEnrollment = RouterOutputs['enrollments']['create'];

/** Active ones first. */
export function useEnrollments(clientId: string) {
  const query = trpc.enrollments.list.useInfiniteQuery(
    { clientId },
    { getNextPageParam: (page) => page.nextCursor },
  );
  return { query, items: query.data?.pages.flatMap((page) => page.items) ?? [] };
}

export function useEnrollment(id: string) {
  return trpc.enrollments.get.useQuery({ id });
}

export function useEnrollmentCommands() {
  return {
    create: useCommand(trpc.enrollments.create.useMutation()),
    update: useCommand(trpc.enrollments.update.useMutation()),
    end: useCommand(trpc.enrollments.end.useMutation()),
  };
}
