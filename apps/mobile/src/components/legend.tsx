import { StyleSheet, View } from 'react-native';
import { space, useColors, type ColorRole } from '@/theme';
import { Row } from './row';
import { Text } from './text';

export function Legend({ items }: { items: readonly { label: string; color: ColorRole }[] }) {
  const colors = useColors();
  return (
    <Row wrap style={styles.legend}>
      {items.map(({ label, color }) => (
        <Row key={label} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text variant="caption">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.lg, rowGap: space.xs },
  item: { gap: 6 },
  swatch: { width: 9, height: 9, borderRadius: 3 },
});
