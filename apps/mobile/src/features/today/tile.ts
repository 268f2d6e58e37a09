import type { ViewStyle } from 'react-native';
import { space } from '@/theme';

/** One of two cards that share a row, and stack when the window is too narrow. */
export const tile: ViewStyle = { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: space.sm };
