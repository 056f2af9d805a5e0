import type { ReactElement } from 'react';
import { Text } from './text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="meta"
      weight="bold"
      className="mt-2 uppercase tracking-[0.7px]"
    >
      {children}
    </Text>
  );
}
