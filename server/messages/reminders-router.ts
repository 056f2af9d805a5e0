import { router } from '../trpc';

export const remindersRouter = router({});
