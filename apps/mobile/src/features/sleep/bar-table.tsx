import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, space, useColors, wash, type ColorRole } from '@/theme';

// The rows of a table of durations, each over a bar that shows it against the usual.

export function TableHead({ titles }: { titles: readonly string[] }) {
  return (
    <Row aria-hidden gap="xs" align="flex-end">
      {titles.map((title, index) => (
        <Text key={title} variant="label" style={index === 0 ? styles.name : styles.cell}>
          {title}
        </Text>
      ))}
    </Row>
  );
}

interface Bar {
  value: number;
  usual: number | null;
  /** The value at the bar's full width. */
  scale: number;
  color: ColorRole;
}

function UsualBar({ value, usual, scale, color }: Bar) {
  const colors = useColors();
  const reach = (minutes: number) => `${(100 * minutes) / Math.max(1, scale)}%` as const;
  const fill = (minutes: number, backgroundColor: string) => (
    <View style={[styles.fill, { width: reach(minutes), backgroundColor }]} />
  );
  return (
    <View style={[styles.track, { backgroundColor: colors.control }]}>
      {usual !== null && fill(usual, wash(colors[color], 0.28))}
      {fill(value, colors[color])}
      {usual !== null && (
        <View
          style={[
            styles.mark,
            { left: reach(usual), backgroundColor: colors.text, borderColor: colors.card },
          ]}
        />
      )}
    </View>
  );
}

interface RowProps {
  name: string;
  /** Follows the name, quietly. */
  aside?: string;
  cells: readonly { text: string; quiet?: boolean }[];
  bar?: Bar;
  note?: string;
  /** The row in words, for screen readers. */
  summary: string;
  onPress?: () => void;
  testID?: string;
}

export function TableRow({ name, aside, cells, bar, note, summary, onPress, testID }: RowProps) {
  const content = (
    <>
      <Row gap="xs" align="baseline">
        <Text variant="strong" style={styles.name}>
          {name}
          {aside ? <Text variant="caption">{` ${aside}`}</Text> : null}
        </Text>
        {cells.map(({ text, quiet }, index) => (
          <Text
            key={index}
            variant={quiet ? 'body' : 'value'}
            color={quiet ? 'textSecondary' : 'text'}
            style={styles.cell}
            testID="cell"
          >
            {text}
          </Text>
        ))}
      </Row>
      {bar && <UsualBar {...bar} />}
      {note ? <Text variant="caption">{note}</Text> : null}
    </>
  );
  const shared = { 'aria-label': summary, style: styles.row, testID };
  return onPress ? (
    <Touchable {...shared} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...shared} accessible role="group">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: 6,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.control,
  },
  name: { flex: 1.25 },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  track: { height: 6, borderRadius: 3 },
  fill: { position: 'absolute', height: 6, borderRadius: 3 },
  mark: {
    position: 'absolute',
    top: -3,
    width: 6,
    height: 12,
    marginLeft: -3,
    borderLeftWidth: 2,
    borderRightWidth: 2,
  },
});
