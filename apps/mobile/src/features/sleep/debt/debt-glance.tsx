import { formatDuration } from '@recovery/core/format';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, space, useColors } from '@/theme';

/** Keeps the debt in a phone's first screenful, and leads down to its nights. */
export function DebtGlance({ debt, onPress }: { debt: number; onPress: () => void }) {
  const colors = useColors();
  return (
    <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: colors.card }]}>
      <Row gap="xs" spread>
        <Text variant="label">Debt</Text>
        <Icon name="chevron-forward" size={13} />
      </Row>
      <Text variant="figure">{formatDuration(debt)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.control, paddingHorizontal: space.md, paddingVertical: space.sm },
});
