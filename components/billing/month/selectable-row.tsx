import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { MonthCharge } from '@/hooks/use-month-charges';
import { chargeAllows } from '@shared/domain/charge-state';
import { ChargeRow } from '../charge-row';
import { shownName } from '../charge-text';

interface SelectableRowProps {
  charge: MonthCharge;
  selected: boolean;
  /** While some are selected, the whole row selects. */
  selecting: boolean;
  onToggle: (charge: MonthCharge) => void;
}

/** The initials of an unpaid charge are its checkbox. */
export const SelectableRow = memo(function SelectableRow({
  charge,
  selected,
  selecting,
  onToggle,
}: SelectableRowProps): ReactElement {
  const { t } = useTranslation();
  if (!chargeAllows(charge, 'markPaid')) return <ChargeRow charge={charge} />;
  const toggle = (): void => onToggle(charge);
  return (
    <ChargeRow
      charge={charge}
      highlighted={selected}
      onPress={selecting ? toggle : undefined}
      control={
        <Touchable
          role="checkbox"
          aria-checked={selected}
          aria-label={t('billing.row.select', { name: shownName(charge.client.name) })}
          onPress={toggle}
          className="justify-center pl-3 pr-2.5"
        >
          {selected ? (
            <View key="ticked" className="h-11 w-11 items-center justify-center rounded-control bg-primary">
              <Icon name="checkmark-sharp" size={22} tone="onPrimary" />
            </View>
          ) : (
            <View key="initials">
              <Avatar name={charge.client.name} />
              <View className="absolute -bottom-1 -right-1 h-4 w-4 rounded-[5px] border-2 border-field bg-card" />
            </View>
          )}
        </Touchable>
      }
    />
  );
});
