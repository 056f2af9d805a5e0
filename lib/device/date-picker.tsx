import DateTimePicker, { DateTimePickerAndroid, type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';

export interface DatePickerOptions {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, as is the picked value. */
  value: string | undefined;
  onPick: (value: string) => void;
}

export interface DatePicker {
  open: () => void;
  /** Render it where iOS should unfold its calendar or wheel; Android opens a dialog. */
  element: ReactNode;
}

// The picker runs in UTC, so that the phone's own zone never shifts a day or a wall time.
function asDate({ mode, value }: DatePickerOptions): Date {
  if (mode === 'time') return new Date(`2000-01-01T${value ?? '09:00'}:00Z`);
  return value ? new Date(`${value}T12:00:00Z`) : new Date(Date.now() - new Date().getTimezoneOffset() * 60_000);
}

export function useDatePicker(options: DatePickerOptions): DatePicker {
  const { mode, onPick } = options;
  const [unfolded, setUnfolded] = useState(false);
  const picker = {
    mode,
    value: asDate(options),
    timeZoneName: 'UTC',
    onChange(event: DateTimePickerEvent, date?: Date): void {
      if (event.type !== 'set' || !date) return;
      const iso = date.toISOString();
      onPick(mode === 'date' ? iso.slice(0, 10) : iso.slice(11, 16));
    },
  };

  return {
    open() {
      Keyboard.dismiss();
      // As a component, Android's dialog would jump back to `value` whenever the form redraws.
      if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...picker, is24Hour: true });
      // iOS reports every turn of a wheel, so its picker stays until the button folds it.
      else setUnfolded(!unfolded);
    },
    element: unfolded && <DateTimePicker {...picker} locale="pt-BR" display={mode === 'date' ? 'inline' : 'spinner'} />,
  };
}
