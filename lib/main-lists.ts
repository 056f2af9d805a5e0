import { infiniteQueryOptions } from '@tanstack/react-query';
import { MAIN_LIST_PAGE as limit } from '@/constants/network';
import type { Day } from '@shared/domain/calendar';
import { api } from './api';
import { BY_OWN_CURSOR } from './api/paging';
import { flushChargeDecisions } from './outbox/flush';
import type { MonthQuery } from './outbox/month-view';

export const AGENDA_KEY = ['appointments', 'list'];

export const dayAgenda = (day: Day) =>
  infiniteQueryOptions({
    queryKey: [AGENDA_KEY, { day, limit }],
    queryFn: ({ pageParam }) =>
      api.trpc.appointments.list.query({ from: day, to: day, limit, cursor: pageParam }),
    ...BY_OWN_CURSOR,
  });

export const monthCharges = ({ month, filter = 'all', search = '' }: MonthQuery) =>
  infiniteQueryOptions({
    queryKey: [['charges', 'month'], { month, filter, search }],
    async queryFn({ pageParam }) {
      await flushChargeDecisions();
      return api.trpc.charges.month.query({ month, filter, search, limit, cursor: pageParam });
    },
    ...BY_OWN_CURSOR,
  });
