import { useWindowDimensions } from 'react-native';
import { breakpoints } from './metrics';

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    /** A side rail and dialogs stand in for the tab bar and sheets. */
    wide: width >= breakpoints.rail,
    twoColumns: width >= breakpoints.columns,
    /** The member's text size, by which any width that is meant to hold text must grow. */
    textScale: fontScale,
  };
}
