import { useRef, type RefObject } from 'react';
import type { FocusEvent, LayoutChangeEvent, ScrollView, View, ViewProps } from 'react-native';

/** Leaves room for the field's helper or error text. */
const FIELD_MARGIN = 40;

interface RevealProps {
  scrollViewProps: { ref: RefObject<ScrollView | null>; onLayout(event: LayoutChangeEvent): void };
  contentProps: ViewProps & { ref: RefObject<View | null> };
}

/** iOS does not scroll to the focused field when the keyboard shrinks a scroll view. */
export function useRevealFocusedField(isKeyboardVisible: boolean): RevealProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<FocusEvent['target'] | null>(null);

  function revealField({ nativeEvent }: LayoutChangeEvent): void {
    if (!isKeyboardVisible || !contentRef.current) return;
    const viewportHeight = nativeEvent.layout.height;
    focusedField.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + FIELD_MARGIN - viewportHeight);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offset) });
    });
  }

  return {
    scrollViewProps: { ref: scrollViewRef, onLayout: revealField },
    contentProps: {
      ref: contentRef,
      collapsable: false,
      onFocus: ({ target }) => (focusedField.current = target),
    },
  };
}
