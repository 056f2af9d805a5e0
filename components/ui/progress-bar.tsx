import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  total: number;
  /** Drawn left to right; `className` gives each its colour. */
  parts: { value: number; className: string }[];
}

/** Decoration: the figures beside it say the same in words. */
export function ProgressBar({ total, parts }: ProgressBarProps): ReactElement {
  return (
    <View aria-hidden className="h-2 flex-row overflow-hidden rounded-full bg-border">
      {parts.map(({ value, className }) => (
        <View
          key={className}
          className={className}
          style={{ width: `${total > 0 ? (100 * value) / total : 0}%` }}
        />
      ))}
    </View>
  );
}
