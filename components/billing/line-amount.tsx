import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@shared/domain/money';

/** One line of a draft, to sit in a row. */
export function LineAmount({
  description,
  amountCents,
}: {
  description: string;
  amountCents: number;
}): ReactElement {
  return (
    <View className="flex-1 flex-row items-center gap-2 py-1">
      <Text variant="label" weight="normal" className="flex-1">
        {description}
      </Text>
      <Text variant="label" tabular tone={amountCents < 0 ? 'success' : 'default'}>
        {formatMoney(amountCents)}
      </Text>
    </View>
  );
}
