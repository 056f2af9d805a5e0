import { Router } from 'express';
import type { Runtime } from '../runtime';

export function billingRoutes(_runtime: Runtime): Router {
  return Router();
}
