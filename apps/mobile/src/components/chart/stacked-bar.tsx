import { StyleSheet, View } from 'react-native';
import { useColors, type ColorRole } from '@/theme';

interface Props {
  /** The bar in words, for screen readers. */
  summary: string;
  parts: readonly { value: number; color: ColorRole }[];
  height?: number;
}

/** One bar split in proportion to its parts, such as sleep stages or zone minutes. */
export function StackedBar({ summary, parts, height = 10 }: Props) {
  const colors = useColors();
  const shown = parts.filter((part) => part.value > 0);
  const ground = shown.length === 0 && { backgroundColor: colors.control };
  return (
    <View accessible role="img" aria-label={summary} style={[styles.bar, ground, { height }]}>
      {shown.map(({ value, color }, index) => (
        <View
          key={index}
          style={[styles.part, { flexGrow: value * 100, backgroundColor: colors[color] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, borderRadius: 5, overflow: 'hidden' },
  part: { minWidth: 2, borderRadius: 2 },
});
