import { useRef } from 'react';
import type { DatePicker, DatePickerOptions } from './date-picker';

/** The browser's own picker, anchored to an input that takes no room. */
export function useDatePicker({ mode, value, onPick }: DatePickerOptions): DatePicker {
  const input = useRef<HTMLInputElement>(null);
  return {
    open: () => input.current?.showPicker(),
    element: (
      <input
        ref={input}
        type={mode}
        value={value ?? ''}
        onChange={({ target }) => target.value && onPick(target.value)}
        aria-hidden
        tabIndex={-1}
        style={{ position: 'absolute', bottom: 0, width: 1, height: 1, opacity: 0, pointerEvents: 'none' }}
      />
    ),
  };
}
