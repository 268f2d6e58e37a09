import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from './figure';
import { Row } from './row';
import { Text } from './text';

interface Stat {
  label: string;
  value: string | number;
  unit?: string;
  note?: string;
  /** Stands beside the figure, such as an arrow. */
  after?: ReactNode;
  /** Set on the figure. */
  testID?: string;
}

/** Two or three figures under their labels. They wrap when the text is large. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  return (
    <Row wrap gap="md" align="flex-start">
      {stats.map(({ label, note, after, ...figure }) => (
        <View key={label} style={styles.stat}>
          <Text variant="label">{label}</Text>
          <Row wrap gap="xs">
            <Figure {...figure} />
            {after}
          </Row>
          {note ? <Text variant="caption">{note}</Text> : null}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, flexBasis: 88, gap: 2 } });
