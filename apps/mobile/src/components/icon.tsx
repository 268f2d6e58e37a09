import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useColors, type ColorRole } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative. Its box is fixed, so nothing moves when the icon font arrives. */
export function Icon({ name, size = 20, color = 'textSecondary' }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colors[color]} style={{ lineHeight: size }} />
    </View>
  );
}
