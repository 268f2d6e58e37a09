import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { flexible, useLayout } from '@/theme';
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
  /** The least width at the standard text size. */
  room?: number;
  /** Set on the figure. */
  testID?: string;
}

/** Two or three figures under their labels. They wrap when the text is large. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  const { textScale } = useLayout();
  return (
    <Row wrap gap="md" align="flex-start">
      {stats.map(({ label, note, after, room = 88, ...figure }) => (
        <View key={label} style={[flexible(room * textScale), styles.stat]}>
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

const styles = StyleSheet.create({ stat: { gap: 2 } });
