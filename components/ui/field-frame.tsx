import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Text } from './text';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
  children: ReactNode;
}

export function FieldError({ error }: { error?: string }): ReactElement | null {
  return error ? (
    <Text role="alert" aria-live="polite" variant="label" weight="normal" tone="error">
      {error}
    </Text>
  ) : null;
}

/** A label above a control, and its error or hint below. The control carries its own name. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View className={cx('gap-1.5', className)}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      <FieldError error={error} />
      {hint && !error ? <Text variant="meta">{hint}</Text> : null}
    </View>
  );
}
