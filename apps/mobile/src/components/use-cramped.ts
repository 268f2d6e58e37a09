import { useWindowDimensions } from 'react-native';
import { space } from '@/theme';

/** Four columns of figures at the standard text size. */
const leastCardContent = 250;

/** Whether large text, or a browser's zoom, leaves a card room for little more than its words. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return (width - 4 * space.lg) / fontScale < leastCardContent;
}
