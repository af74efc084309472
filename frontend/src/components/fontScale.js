import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

// iOS goes up to 3.57, at which a word of ten letters is wider than a card.
export const MAX_FONT_SCALE = 2;

const MAX_FIXED_FONT_SCALE = 1.4;
const MIN_LARGE_FONT_SCALE = 1.5;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text of a part that does not scroll, so that it leaves room for the rest. */
export function FixedTextLimit({ children }) {
  return <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export function useIsLargeText() {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
