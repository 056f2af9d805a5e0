import { answerWidgetRequests, publishSnapshot } from '@/components/widgets/home-screen';
import { startCrashReports } from '@/lib/crash-reports';
import { defineBackgroundSync } from '@/lib/device/background-task';
import { syncMessagesInBackground } from '@/lib/push/background-sync';
import { keepWidgetsFresh } from '@/lib/widgets/keep-fresh';

/** Runs as the bundle loads, because the system also starts the app with no screen: for a widget or a sync. */
export function startPhone(): void {
  startCrashReports();
  answerWidgetRequests();
  const widgets = keepWidgetsFresh(publishSnapshot);
  defineBackgroundSync(() => syncMessagesInBackground().finally(widgets.refresh));
}
