import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, ScrollView, TextInput } from 'react-native';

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
  const heights = useRef({ shown: Infinity, content: 0 });
  const [takesFocus, setTakesFocus] = useState(false);

  /** In a browser, a page of text alone scrolls from the keyboard only if it can take the focus. */
  function noteHeight(part: 'shown' | 'content', height: number): void {
    heights.current[part] = height;
    setTakesFocus(Platform.OS === 'web' && heights.current.content > heights.current.shown);
  }

  function revealFocusedField(): void {
    if (!Keyboard.isVisible()) return;
    scroll.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, shownHeight) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow(
        (_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
          const hidden = fieldTop + fieldHeight + MARGIN - (top + shownHeight);
          if (hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden });
        },
      );
    });
  }

  return (
    <ScrollView
      ref={scroll}
      tabIndex={takesFocus ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onContentSizeChange={(_width, height) => noteHeight('content', height)}
      onLayout={({ nativeEvent }) => {
        noteHeight('shown', nativeEvent.layout.height);
        revealFocusedField();
      }}
      contentContainerClassName={className}
    >
      {children}
    </ScrollView>
  );
}
