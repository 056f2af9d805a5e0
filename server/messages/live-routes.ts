import { Router } from 'express';
import type { Runtime } from '../runtime';

export async function liveRoutes(_runtime: Runtime): Promise<Router> {
  return Router();
}
