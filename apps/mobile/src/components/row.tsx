import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  align?: FlexStyle['alignItems'];
  /** Pushes the children to both ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', spread, wrap, style, ...rest }: Props) {
  const layout: FlexStyle = {
    flexDirection: 'row',
    alignItems: align,
    gap: space[gap],
    justifyContent: spread ? 'space-between' : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...rest} style={[layout, style]} />;
}
