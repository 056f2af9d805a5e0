import { trpc, type RouterOutputs } from '@/lib/api';
import { BY_CURSOR, itemsOf } from '@/lib/api/paging';
import { useCommand } from './use-command';

export type Enrollment = RouterOutputs['enrollments']['get'];
export type SavedEnrollment = RouterOutputs['enrollments']['create'];

/** Active ones first. */
export function useEnrollments(clientId: string) {
  const query = trpc.enrollments.list.useInfiniteQuery({ clientId }, BY_CURSOR);
  return { query, items: itemsOf(query.data) };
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
