import { createContext, use, useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from './button';
import { EmptyState } from './empty-state';

/** Tells the screen that it has nothing saved to show, so that its banner does not claim otherwise. */
export const NothingSavedContext = createContext<(nothingSaved: boolean) => void>(() => undefined);

export function OfflineState({ detail, action }: { detail?: string; action?: ButtonProps }): ReactElement {
  const { t } = useTranslation();
  const setNothingSaved = use(NothingSavedContext);
  useLayoutEffect(() => {
    setNothingSaved(true);
    return () => setNothingSaved(false);
  }, [setNothingSaved]);
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.offline')}
      detail={detail ?? t('common.offlineHint')}
      action={action}
    />
  );
}
