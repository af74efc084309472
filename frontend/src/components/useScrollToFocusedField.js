import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { spacing } from '@/theme';

// Leaves room for the field's hint or error.
const FIELD_MARGIN = spacing.xxl;

function scrollToFocusedField(scrollView) {
  const field = TextInput.State.currentlyFocusedInput();
  if (!field || !scrollView.contains(field)) return;
  const hiddenHeight =
    field.getBoundingClientRect().bottom + FIELD_MARGIN - scrollView.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollView.scrollTop + hiddenHeight });
}

/**
 * Returns the `ref` of a ScrollView or FlatList. When the keyboard shortens a scroll view, Android
 * keeps the focused field in view, but iOS does not.
 */
export function useScrollToFocusedField() {
  const scrollRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollRef.current) scrollToFocusedField(scrollRef.current.getNativeScrollRef());
    });
    return () => subscription.remove();
  }, []);

  return scrollRef;
}
