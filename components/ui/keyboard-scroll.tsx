import { useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Room for the field's error under it.
const MARGIN = 32;

/** Scrolls the focused field back into view when the keyboard takes its room. */
export function KeyboardScroll({
  className,
  children,
}: {
  className: string;
  children: ReactNode;
}): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);

  function revealFocusedField(): void {
    if (!Keyboard.isVisible()) return;
    scroll.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow(
        (_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
          const hidden = fieldTop + fieldHeight + MARGIN - (top + height);
          if (hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden });
        },
      );
    });
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={revealFocusedField}
      contentContainerClassName={className}
    >
      {children}
    </ScrollView>
  );
}
