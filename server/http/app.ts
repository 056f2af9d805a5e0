import { createExpressMiddleware } from '@trpc/server/adapters/express';
import { getHTTPStatusCodeFromError } from '@trpc/server/http';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { accountRoutes } from '../accounts/account-routes';
import { authenticate } from '../accounts/sign-ins';
import { billingRoutes } from '../billing/billing-routes';
import { asRefusal } from '../errors';
import { liveRoutes } from '../messages/live-routes';
import { receiptRoutes } from '../receipts/receipt-routes';
import { appRouter } from '../router';
import type { Runtime } from '../runtime';
import { createContext } from '../trpc';

export async function createApp(runtime: Runtime): Promise<Express> {
  const report = (error: unknown): void => {
    if (asRefusal(error).code === 'INTERNAL_SERVER_ERROR')
      runtime.log.error({ err: error }, 'Request failed');
  };
  const answerError: ErrorRequestHandler = (error, _request, response, _next) => {
    report(error);
    const refusal = asRefusal(error);
    response
      .status(getHTTPStatusCodeFromError(refusal))
      .json({ message: refusal.message, ...refusal.details });
  };

  const app = express();
  app.get('/health', (_request, response) => void response.json({ ok: true }));
  app.use(
    '/trpc',
    createExpressMiddleware({
      router: appRouter,
      createContext: ({ req }) => createContext(() => authenticate(runtime, req.headers.authorization)),
      onError: ({ error }) => report(error),
    }),
  );
  app.use(express.json({ limit: '1mb' }));
  app.use(accountRoutes(runtime), billingRoutes(runtime), receiptRoutes(runtime), await liveRoutes(runtime));
  app.use(answerError);
  return app;
}
