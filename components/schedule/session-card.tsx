import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { AgendaItem } from '@/hooks/use-agenda';
import { stripes } from '@/theme.config';
import { formatTimeSpan, formatWhen } from '@shared/domain/session-format';
import { DeviceTime } from './device-time';
import { SessionStatus } from './session-status';

interface SessionCardProps {
  session: Pick<AgendaItem, 'serviceId' | 'start' | 'durationMin' | 'status' | 'rescheduledFrom' | 'pending'>;
  timeZone: string;
  /** In place of the span of hours, where the day is not otherwise in sight. */
  heading?: string;
  title: string;
  detail?: string;
  onPress?: () => void;
  children?: ReactNode;
}

function stripeOf(serviceId: string): string | undefined {
  return stripes[parseInt(serviceId.slice(0, 6), 16) % stripes.length];
}

export function SessionCard({
  session,
  timeZone,
  heading,
  title,
  detail,
  onPress,
  children,
}: SessionCardProps): ReactElement {
  const { t } = useTranslation();
  const { status, rescheduledFrom } = session;
  const was =
    status === 'rescheduled' &&
    rescheduledFrom &&
    t('schedule.was', { when: formatWhen(rescheduledFrom, timeZone) });
  const meta = [detail, was].filter(Boolean).join(' · ');
  return (
    <Card
      onPress={onPress}
      className="gap-3"
      style={{ borderLeftWidth: 4, borderLeftColor: stripeOf(session.serviceId) }}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="shrink grow basis-[7rem] gap-0.5">
          <Text variant="row" tabular>
            {heading ?? formatTimeSpan(session, timeZone)}
          </Text>
          <DeviceTime start={session.start} timeZone={timeZone} />
          <Text numberOfLines={2}>{title}</Text>
          {meta ? <Text variant="meta">{meta}</Text> : null}
        </View>
        <SessionStatus status={status} pending={session.pending} />
      </View>
      {children}
    </Card>
  );
}
