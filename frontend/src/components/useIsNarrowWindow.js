import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Whether the window is so narrow that decoration should give its width to text. */
export function useIsNarrowWindow() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
