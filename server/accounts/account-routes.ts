import { Router } from 'express';
import type { Runtime } from '../runtime';

export function accountRoutes(_runtime: Runtime): Router {
  return Router();
}
