import { Router } from 'express';
import { t } from '@shared/i18n';
import { bulkIssue, exportPeriod } from '@shared/schemas/charges';
import { asOwner } from '../accounts/ownership';
import { authenticate } from '../accounts/sign-ins';
import { writeBusiness } from '../business-write';
import type { Runtime } from '../runtime';
import { chargeView } from './charge-view';
import { chargesCsv } from './export-csv';
import { issueMonth } from './issue';

export function billingRoutes(runtime: Runtime): Router {
  const routes = Router();

  routes.post('/charges/bulk', async (request, response) => {
    const owner = asOwner(await authenticate(runtime, request.headers.authorization));
    const input = bulkIssue.parse(request.body);
    const command = { name: 'charges.bulk', id: input.commandId };
    const created = await writeBusiness(owner, { businessId: owner.business.id, command }, async (write) =>
      (await issueMonth(write, input)).map(chargeView),
    );
    response.json({ created });
  });

  routes.get('/charges/export', async (request, response) => {
    const owner = asOwner(await authenticate(runtime, request.headers.authorization));
    const { period } = exportPeriod.parse(request.query);
    response.attachment(t('charges.csv.fileName', { period })).send(await chargesCsv(owner, period));
  });

  return routes;
}
