import { useWindowDimensions } from 'react-native';

import { TALL_BREAKPOINT, WIDE_BREAKPOINT } from '../constants/tokens';

/** The window's size, and whether it is a tablet's `wide` or a large phone's `tall`. */
export function useScreenShape() {
  const { width, height } = useWindowDimensions();
  return { width, height, wide: width >= WIDE_BREAKPOINT, tall: height >= TALL_BREAKPOINT };
}
