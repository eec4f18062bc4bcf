import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** With large text, a row gives its text the full width instead of placing items beside it. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
