import { useWindowDimensions } from 'react-native';

import { WIDE_LAYOUT } from '../theme';

/** Whether two columns fit. Larger text needs a wider window. */
export function useWideLayout(minWidth: number = WIDE_LAYOUT): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= minWidth * Math.max(1, fontScale);
}
