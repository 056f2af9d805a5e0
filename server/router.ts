import { accountRouter } from './accounts/account-router';
import { businessRouter } from './accounts/business-router';
import { chargesRouter } from './billing/charges-router';
import { clientsRouter } from './clients/clients-router';
import { servicesRouter } from './clients/services-router';
import { devicesRouter } from './messages/devices-router';
import { messagesRouter } from './messages/messages-router';
import { remindersRouter } from './messages/reminders-router';
import { receiptsRouter } from './receipts/receipts-router';
import { appointmentsRouter } from './schedule/appointments-router';
import { enrollmentsRouter } from './schedule/enrollments-router';
import { router } from './trpc';

export const appRouter = router({
  account: accountRouter,
  appointments: appointmentsRouter,
  business: businessRouter,
  charges: chargesRouter,
  clients: clientsRouter,
  devices: devicesRouter,
  enrollments: enrollmentsRouter,
  messages: messagesRouter,
  receipts: receiptsRouter,
  reminders: remindersRouter,
  services: servicesRouter,
});

export type AppRouter = typeof appRouter;
