import { Router } from 'express';
import type { Runtime } from '../runtime';

export function receiptRoutes(_runtime: Runtime): Router {
  return Router();
}
