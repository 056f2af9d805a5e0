import { router } from '../trpc';

export const chargesRouter = router({});
