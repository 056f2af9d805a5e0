import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { cx } from './cx';
import type { ChoiceProps } from './option';
import { RadioGroup } from './radio-group';
import { Text } from './text';

export function FilterPills<Value extends string | number>(choice: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter shrink-0 grow-0"
    >
      <RadioGroup
        {...choice}
        className="flex-row gap-1.5 px-gutter"
        optionClassName="min-h-11 justify-center"
      >
        {({ label, count }, chosen) => (
          <View
            className={cx(
              'rounded-pill border px-3 py-2',
              chosen ? 'border-primary bg-primary' : 'border-border bg-card',
            )}
          >
            <Text variant="meta" weight="semibold" tone={chosen ? 'onPrimary' : 'muted'}>
              {[label, count].join(' ').trim()}
            </Text>
          </View>
        )}
      </RadioGroup>
    </ScrollView>
  );
}
