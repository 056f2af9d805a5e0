import { confirm } from '@/components/ui/confirm';
import { useNavigation, usePreventRemove } from '@/lib/navigation';
import { t } from '@shared/i18n';
import { undoBrowserBack, useAskBeforeUnload } from './browser-page';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    destructive: true,
  });
}

/** While `unsaved`, leaving by a button, a gesture, the system's back or a reload asks first. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  useAskBeforeUnload(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
    else if (data.action.type === 'RESET') undoBrowserBack();
  });
}
