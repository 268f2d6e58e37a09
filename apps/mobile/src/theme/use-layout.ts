import { useWindowDimensions } from 'react-native';
import { breakpoints } from './metrics';

/** `wide` windows have a side rail and dialogs in place of the tab bar and sheets. */
export function useLayout(): { wide: boolean; twoColumns: boolean } {
  const { width } = useWindowDimensions();
  return { wide: width >= breakpoints.rail, twoColumns: width >= breakpoints.columns };
}
