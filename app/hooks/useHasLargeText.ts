import {useWindowDimensions} from 'react-native';

/** The narrowest width, in unscaled points, at which two columns of labels still fit. */
const MIN_TWO_COLUMN_WIDTH = 280;

/** True when the system text size leaves room for only one column of labels. */
export function useHasLargeText(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
