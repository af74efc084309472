import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 700;

/** Whether decoration would push a screen's action out of view. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_TALL_HEIGHT;
}
