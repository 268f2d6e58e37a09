import { useWindowDimensions } from 'react-native';

/** Whether large text, or a browser's zoom, leaves no room for four columns of figures. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 320;
}
