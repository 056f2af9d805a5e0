import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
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
  const today = new Date(Date.now() - new Date().getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
  return new Date(`${value ?? today}T12:00:00Z`);
}

export function useDatePicker(options: DatePickerOptions): DatePicker {
  const { mode, onPick } = options;
  const [shown, setShown] = useState(false);
  const ios = Platform.OS === 'ios';
  const latestOnPick = useRef(onPick);
  useEffect(() => {
    latestOnPick.current = onPick;
  });

  // Android reopens its dialog on the old value whenever this handler or the value changes.
  const onChange = useCallback(
    (event: DateTimePickerEvent, date?: Date) => {
      // iOS reports every turn of a wheel, so its picker stays until the button folds it.
      if (!ios) setShown(false);
      if (event.type !== 'set' || !date) return;
      const iso = date.toISOString();
      latestOnPick.current(mode === 'date' ? iso.slice(0, 10) : iso.slice(11, 16));
    },
    [ios, mode],
  );

  return {
    open: () => {
      Keyboard.dismiss();
      setShown(!shown);
    },
    element: shown && (
      <DateTimePicker
        mode={mode}
        value={asDate(options)}
        timeZoneName="UTC"
        locale="pt-BR"
        is24Hour
        display={ios ? (mode === 'date' ? 'inline' : 'spinner') : 'default'}
        onChange={onChange}
      />
    ),
  };
}
