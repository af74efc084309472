import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';

import { useIsKeyboardOpen } from './useIsKeyboardOpen';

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
  const isKeyboardOpen = useIsKeyboardOpen();

  // An effect, so that it measures after a screen has rearranged itself for the keyboard.
  useEffect(() => {
    if (isKeyboardOpen && scrollRef.current) {
      scrollToFocusedField(scrollRef.current.getNativeScrollRef());
    }
  }, [isKeyboardOpen]);

  return scrollRef;
}
