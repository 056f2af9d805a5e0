import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import type { ChoiceProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

export function Segmented<Value extends string | number>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row rounded-[23px] border border-border bg-card px-0.5">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable key={option.value} role="radio" aria-checked={chosen} onPress={() => onChange(option.value)} className="min-h-11 shrink grow px-px py-[3px]">
            <View className={cx('grow justify-center rounded-pill px-3.5 py-1', chosen ? 'bg-primary' : 'bg-card')}>
              <Text variant="label" tone={chosen ? 'onPrimary' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
