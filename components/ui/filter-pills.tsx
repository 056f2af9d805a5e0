import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { cx } from './cx';
import type { ChoiceProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

export function FilterPills<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter shrink-0 grow-0"
    >
      <View role="radiogroup" aria-label={label} className="flex-row gap-1.5 px-gutter">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              className="min-h-11 justify-center"
            >
              <View
                className={cx(
                  'rounded-pill border px-3 py-2',
                  chosen ? 'border-primary bg-primary' : 'border-border bg-card',
                )}
              >
                <Text variant="meta" weight="semibold" tone={chosen ? 'onPrimary' : 'muted'}>
                  {[option.label, option.count].join(' ').trim()}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
