import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceProps, Option } from './option';
import { Touchable } from './touchable';

interface RadioGroupProps<Value> extends ChoiceProps<Value> {
  className: string;
  optionClassName?: string;
  /** An option's name for screen readers, when its text does not say it all. */
  nameOf?: (option: Option<Value>) => string | undefined;
  children: (option: Option<Value>, chosen: boolean) => ReactElement;
}

/** The roles and presses of a choice among a few options. `children` draws each one. */
export function RadioGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
  optionClassName,
  nameOf,
  children,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className={className}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          aria-label={nameOf?.(option)}
          onPress={() => onChange(option.value)}
          className={optionClassName}
        >
          {children(option, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}
