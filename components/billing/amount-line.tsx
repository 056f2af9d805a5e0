import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@shared/domain/money';

interface AmountLineProps {
  label: string;
  cents: number;
  /** `body` is a row of a RowGroup, and pads itself. */
  variant?: 'body' | 'label' | 'meta';
  strong?: boolean;
  /** No longer counts. */
  struck?: boolean;
  className?: string;
}

/** A label and its amount, which drops below it when there is no room. */
export function AmountLine({
  label,
  cents,
  variant = 'body',
  strong,
  struck,
  className,
}: AmountLineProps): ReactElement {
  const look = { variant, tone: struck || variant === 'meta' ? 'muted' : 'default' } as const;
  return (
    <View
      accessible
      className={cx(
        'flex-row flex-wrap items-center justify-end gap-x-3',
        variant === 'body' && 'px-3 py-2.5',
        className,
      )}
    >
      <Text {...look} weight={strong ? 'bold' : 'normal'} className="shrink grow basis-[7rem]">
        {label}
      </Text>
      <Text
        {...look}
        tabular
        weight={strong ? 'bold' : variant === 'meta' ? 'normal' : 'semibold'}
        className={cx('max-w-full', struck && 'line-through')}
      >
        {formatMoney(cents)}
      </Text>
    </View>
  );
}
