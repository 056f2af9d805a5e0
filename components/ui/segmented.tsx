import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from './count-badge';
import { cx } from './cx';
import type { ChoiceProps } from './option';
import { RadioGroup } from './radio-group';
import { Text } from './text';

// Unlike padding, these margins give way before a word of large text has to break.
const SIDE = 'w-3.5 min-w-0.5 shrink-[1000]';

export function Segmented<Value extends string | number>(choice: ChoiceProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <RadioGroup
      {...choice}
      className="shrink flex-row rounded-[23px] border border-border bg-card px-0.5"
      optionClassName="min-h-11 shrink grow px-px py-[3px]"
      nameOf={({ label, count }) => (count ? t('common.withCount', { label, count }) : undefined)}
    >
      {({ label, count = 0 }, chosen) => (
        <View
          className={cx(
            'grow flex-row items-center justify-center rounded-pill py-1',
            chosen ? 'bg-primary' : 'bg-card',
          )}
        >
          <View className={SIDE} />
          <Text variant="label" tone={chosen ? 'onPrimary' : 'muted'} className="shrink text-center">
            {label}
          </Text>
          <View className={SIDE} />
          <CountBadge count={count} />
        </View>
      )}
    </RadioGroup>
  );
}
