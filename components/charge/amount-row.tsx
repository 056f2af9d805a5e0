import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@shared/domain/money';

interface AmountRowProps {
  label: string;
  cents: number;
  strong?: boolean;
  /** No longer counts. */
  struck?: boolean;
}

export function AmountRow({ label, cents, strong, struck }: AmountRowProps): ReactElement {
  const tone = struck ? 'muted' : 'default';
  return (
    <View accessible className="flex-row flex-wrap items-center justify-end gap-x-3 px-3 py-2.5">
      <Text tone={tone} weight={strong ? 'bold' : 'normal'} className="shrink grow basis-[8rem]">
        {label}
      </Text>
      <Text
        tone={tone}
        weight={strong ? 'bold' : 'semibold'}
        tabular
        className={struck ? 'line-through' : ''}
      >
        {formatMoney(cents)}
      </Text>
    </View>
  );
}
