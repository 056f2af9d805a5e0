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
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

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
      // Or a page of text alone could not be scrolled from a browser's keyboard.
      tabIndex={Platform.OS === 'web' && contentHeight > height ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onContentSizeChange={(_width, measured) => setContentHeight(measured)}
      onLayout={({ nativeEvent }) => {
        setHeight(nativeEvent.layout.height);
        revealFocusedField();
      }}
      contentContainerClassName={className}
    >
      {children}
    </ScrollView>
  );
}
