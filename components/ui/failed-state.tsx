import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Text } from './text';

interface FailedStateProps {
  reason: string;
  onRetry: () => void;
  /** Takes a line instead of the screen. */
  inline?: boolean;
}

export function FailedState({ reason, onRetry, inline }: FailedStateProps): ReactElement {
  const { t } = useTranslation();
  const retry = { label: t('common.retry'), variant: 'secondary', onPress: onRetry } as const;
  return inline ? (
    <>
      <Text tone="muted">{t('common.loadFailed')}</Text>
      <Button small className="self-start" {...retry} />
    </>
  ) : (
    <EmptyState icon="alert-circle-outline" title={t('common.loadFailed')} detail={reason} action={retry} />
  );
}
