import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** The limit for bars and chips, which would otherwise crowd out the content that scrolls. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** Whether the phone's font size is so large that parts of a row must be stacked. */
export function useIsLargeFont(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
