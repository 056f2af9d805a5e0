import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** The box alone, for a row that is itself the checkbox. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  return (
    <View
      className={cx(
        'h-[22px] w-[22px] items-center justify-center rounded-[6px] border-2',
        checked ? 'border-primary bg-primary' : 'border-field',
      )}
    >
      {checked && <Icon name="checkmark-sharp" size={16} tone="onPrimary" />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  detail?: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({
  label,
  detail,
  hideLabel,
  checked,
  onChange,
  disabled,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={hideLabel ? label : undefined}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className={cx(
        'min-h-11 min-w-11 flex-row items-center gap-3',
        hideLabel && 'justify-center',
        disabled && 'opacity-50',
      )}
    >
      <CheckMark checked={checked} />
      {!hideLabel && (
        <View className="flex-1 py-1">
          <Text>{label}</Text>
          {detail ? <Text variant="meta">{detail}</Text> : null}
        </View>
      )}
    </Touchable>
  );
}
