import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { Text } from '@/components/ui/text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (digits: string) => void;
}

/** Six boxes drawn under one invisible field, so that typing, pasting and SMS autofill all work. */
export function CodeInput({ label, value, onChange }: CodeInputProps): ReactElement {
  return (
    <View>
      <View aria-hidden className="flex-row gap-1.5">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={cx(
              'min-h-14 flex-1 items-center justify-center rounded-control border-2',
              index <= value.length ? 'border-primary' : 'border-field',
              index < value.length ? 'bg-primary-tint' : 'bg-card',
            )}
          >
            <Text variant="figure">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        // A pasted message holds the code among other words and numbers.
        onChangeText={(typed) =>
          onChange(/\b\d{6}\b/.exec(typed)?.[0] ?? typed.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        // iOS sends no touches to a view that is fully transparent.
        className="absolute inset-0 text-input text-transparent opacity-[0.02]"
      />
    </View>
  );
}
