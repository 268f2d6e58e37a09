import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, useColors } from '@/theme';
import { Touchable } from './touchable';

interface Props {
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** A padded surface whose children stand 12 apart. For rows, use `ListCard`. */
export function Card({ onPress, style, ...rest }: Props) {
  const surface = [styles.card, { backgroundColor: useColors().card }, style];
  if (onPress) return <Touchable {...rest} onPress={onPress} style={surface} />;
  return <View {...rest} role={rest['aria-label'] ? 'group' : undefined} style={surface} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.md },
});
