import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PendingMark } from '@/components/offline/pending-mark';
import { Avatar } from '@/components/ui/avatar';
import { cx } from '@/components/ui/cx';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-today';
import { router } from '@/lib/navigation';
import type { ListedCharge } from '@/lib/outbox/month-overlay';
import { capitalize, formatMonthNear } from '@shared/domain/date-format';
import { formatMoney } from '@shared/domain/money';
import { ChargeChip } from './charge-chip';
import { describeCharge, shownName } from './charge-text';

interface ChargeRowProps {
  charge: ListedCharge & { pending?: boolean };
  /** Titled by its month, for a list of one client's charges. */
  byMonth?: boolean;
  /** A control of its own that takes the place of the initials. */
  control?: ReactNode;
  highlighted?: boolean;
  /** Opens the charge by default. */
  onPress?: () => void;
}

/** Shows what is left to pay, or the whole amount once nothing is. */
export function ChargeRow({
  charge,
  byMonth,
  control,
  highlighted,
  onPress = () => router.push(`/charge/${charge.id}`),
}: ChargeRowProps): ReactElement {
  const today = useToday(charge.business.timeZone);
  return (
    <View
      className={cx('flex-row rounded-card border bg-card', highlighted ? 'border-primary' : 'border-border')}
    >
      {control}
      <ListRow
        bare
        className={cx('flex-1', Boolean(control) && 'pl-0')}
        title={byMonth ? capitalize(formatMonthNear(charge.month, today)) : shownName(charge.client.name)}
        subtitle={describeCharge(charge, today)}
        leading={!byMonth && !control && <Avatar name={charge.client.name} />}
        onPress={onPress}
        trailing={
          <>
            <View className="flex-row items-center gap-1.5">
              {charge.pending && <PendingMark />}
              <Text variant="row" tabular>
                {formatMoney(charge.balanceCents || charge.amountCents)}
              </Text>
            </View>
            <ChargeChip charge={charge} />
          </>
        }
      />
    </View>
  );
}
