import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { cx } from './cx';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { Icon } from './icon';
import { OptionSheet, type OptionSource, type SelectOption } from './option-sheet';
import { Text } from './text';
import { Touchable } from './touchable';

export interface SelectProps extends Omit<FieldFrameProps, 'children'>, OptionSource {
  ref?: Ref<View>;
  value: string;
  onChange: (value: string) => void;
  /** Names the value when it may be missing from the loaded options. */
  valueLabel?: string;
  disabled?: boolean;
}

export function Select({
  ref,
  value,
  onChange,
  options,
  query,
  onSearch,
  footer,
  valueLabel,
  disabled,
  ...frame
}: SelectProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState<SelectOption>();
  const shown = [...options, picked].find((option) => option?.value === value)?.label ?? valueLabel;
  return (
    <FieldFrame {...frame}>
      <Touchable
        ref={ref}
        aria-label={`${frame.label}: ${shown ?? t('common.choose')}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        className={cx(
          'min-h-12 flex-row items-center gap-2 rounded-control border bg-card px-3 py-2',
          frame.error ? 'border-error-text' : 'border-field',
          disabled && 'opacity-50',
        )}
      >
        <Text
          variant="row"
          weight="normal"
          tone={shown ? 'default' : 'muted'}
          numberOfLines={2}
          className="flex-1"
        >
          {shown ?? t('common.choose')}
        </Text>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
      {open && (
        <OptionSheet
          {...{ value, options, query, onSearch, footer }}
          title={frame.label}
          onPick={(option) => {
            setPicked(option);
            onChange(option.value);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
