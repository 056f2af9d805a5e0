import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { formatOnDevice } from '@shared/domain/session-format';
import type { Instant } from '@shared/domain/zone';

/** The start by this device's clock, when that differs from the business's. */
export function DeviceTime({ start, timeZone }: { start: Instant; timeZone: string }): ReactElement | null {
  const { t } = useTranslation();
  const when = formatOnDevice(start, timeZone, -new Date(start).getTimezoneOffset());
  return when ? (
    <Text variant="meta" weight="semibold" tone="warning">
      {t('schedule.yourTime', { when })}
    </Text>
  ) : null;
}
