import { Text as SvgText } from 'react-native-svg';
import { fonts, useColors, type ColorRole } from '@/theme';

interface Props {
  x: number;
  /** The baseline. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorRole;
  children: string | number;
}

/** A tick or a note inside a chart. */
export function ChartLabel({ anchor = 'middle', color = 'textTertiary', children, ...at }: Props) {
  const colors = useColors();
  return (
    <SvgText
      {...at}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={fonts.regular}
      fontSize={11}
    >
      {children}
    </SvgText>
  );
}
