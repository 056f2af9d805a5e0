import { useCallback, useEffect } from 'react';
import { useFocusEffect } from '@/lib/navigation';
import { t } from '@shared/i18n';

/** Names the screen in the browser's tab and history. */
export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · ${t('common.appName')}`;
    }, [title]),
  );
}

/** While `unsaved`, reloading or closing the tab gets the browser's own question. */
export function useAskBeforeUnload(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return;
    const ask = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [unsaved]);
}

/** The browser's Back changes the address before the app can ask whether to stay. */
export function undoBrowserBack(): void {
  history.forward();
}
