import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from './count-badge';
import { cx } from './cx';
import type { ChoiceProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

// Unlike padding, these margins give way before a word of large text has to break.
const SIDE = 'w-3.5 min-w-0.5 shrink-[1000]';

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="shrink flex-row rounded-[23px] border border-border bg-card px-0.5"
    >
      {options.map((option) => {
        const { count = 0 } = option;
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={count > 0 ? t('common.withCount', { label: option.label, count }) : undefined}
            onPress={() => onChange(option.value)}
            className="min-h-11 shrink grow px-px py-[3px]"
          >
            <View
              className={cx(
                'grow flex-row items-center justify-center rounded-pill py-1',
                chosen ? 'bg-primary' : 'bg-card',
              )}
            >
              <View className={SIDE} />
              <Text variant="label" tone={chosen ? 'onPrimary' : 'muted'} className="shrink text-center">
                {option.label}
              </Text>
              <View className={SIDE} />
            </View>
            <CountBadge count={count} />
          </Touchable>
        );
      })}
    </View>
  );
}
