import { answerWidgetRequests, publishSnapshot } from '@/components/widgets/home-screen';
import { startCrashReports } from '@/lib/crash-reports';
import { keepWidgetsFresh } from '@/lib/widgets/keep-fresh';

/** Runs as the bundle loads, because the system also starts the app with no screen: for a widget or a sync. */
export function startPhone(): void {
  startCrashReports();
  answerWidgetRequests();
  keepWidgetsFresh(publishSnapshot);
}
