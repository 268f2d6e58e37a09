import { StyleSheet, View } from 'react-native';
import { space, useColors, type ColorRole } from '@/theme';
import { Row } from './row';
import { Text } from './text';

export function Legend({ items }: { items: readonly { label: string; color: ColorRole }[] }) {
  const colors = useColors();
  return (
    <View style={styles.legend}>
      {items.map(({ label, color }) => (
        <Row key={label} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text variant="caption" style={styles.label}>
            {label}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: space.md,
    rowGap: space.xs,
  },
  item: { flexShrink: 1, gap: 6 },
  label: { flexShrink: 1 },
  swatch: { width: 9, height: 9, borderRadius: 3 },
});
