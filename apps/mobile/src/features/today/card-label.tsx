import { StyleSheet } from 'react-native';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import type { ColorRole } from '@/theme';

/** Names a block of Today and shows that it opens. */
export function CardLabel({
  title,
  color,
  note,
}: {
  title: string;
  color?: ColorRole;
  note?: string;
}) {
  return (
    <Row>
      <Text variant="label" color={color} style={styles.title}>
        {title}
      </Text>
      {note ? <Text variant="small">{note}</Text> : null}
      <Icon name="chevron-forward" size={14} color="textTertiary" />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
