import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export function SlideIn({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="w-full max-w-form shrink self-center web:motion-safe:animate-rise">{children}</View>
  );
}
