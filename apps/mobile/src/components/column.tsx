import { View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the free width of a row. */
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...rest }: Props) {
  return <View {...rest} style={[{ gap: space[gap], flex: fill ? 1 : undefined }, style]} />;
}
