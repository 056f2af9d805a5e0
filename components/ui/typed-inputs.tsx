import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDatePicker } from '@/lib/device/date-picker';
import { parseDay, parseWallTime } from '@shared/domain/calendar';
import { formatDay } from '@shared/domain/date-format';
import { formatMoney, parseAmount } from '@shared/domain/money';
import type { Parser } from '@shared/domain/parsed';
import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';

/** The value is the text as typed: "R$ 150,00", "10/01/2027" or "14:30". */
export interface TypedInputProps extends InputProps {
  value: string;
  onChangeText: (typed: string) => void;
}

/** On leaving the field, shows how its text was read: "1.5" becomes "R$ 1,50". */
function tidying<Value>(
  props: TypedInputProps,
  parse: Parser<Value>,
  format: (value: Value) => string,
): InputProps['onBlur'] {
  return (event) => {
    const { value } = parse(props.value);
    if (value !== undefined && format(value) !== props.value) props.onChangeText(format(value));
    props.onBlur?.(event);
  };
}

export function MoneyInput(props: TypedInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      inputMode="decimal"
      selectTextOnFocus
      placeholder={t('common.amountExample')}
      {...props}
      onBlur={tidying(props, parseAmount, formatMoney)}
    />
  );
}

const PICKED = {
  date: {
    parse: parseDay,
    format: formatDay,
    icon: 'calendar-outline',
    open: 'common.pickDay',
    example: 'common.dayExample',
  },
  time: {
    parse: parseWallTime,
    format: String,
    icon: 'time-outline',
    open: 'common.pickTime',
    example: 'common.timeExample',
  },
} as const;

function PickedInput({
  mode,
  className,
  ...props
}: TypedInputProps & { mode: 'date' | 'time' }): ReactElement {
  const { t } = useTranslation();
  const { parse, format, icon, open, example } = PICKED[mode];
  const picker = useDatePicker({
    mode,
    value: parse(props.value).value,
    onPick: (picked) => props.onChangeText(format(picked)),
  });
  return (
    <View className={className}>
      <Input
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        autoCorrect={false}
        placeholder={t(example)}
        trailing={<IconButton icon={icon} variant="plain" label={t(open)} onPress={picker.open} />}
        {...props}
        onBlur={tidying(props, parse, format)}
      />
      {picker.element}
    </View>
  );
}

export function DayInput(props: TypedInputProps): ReactElement {
  return <PickedInput mode="date" {...props} />;
}

export function TimeInput(props: TypedInputProps): ReactElement {
  return <PickedInput mode="time" {...props} />;
}
