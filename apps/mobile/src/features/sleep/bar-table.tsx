import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useCramped } from '@/components/use-cramped';
import { radius, space } from '@/theme';
import { UsualBar, type UsualBarProps } from './usual-bar';

interface Cell {
  text: string;
  quiet?: boolean;
}

export interface TableRow {
  name: string;
  /** Follows the name, quietly. */
  aside?: string;
  cells: readonly Cell[];
  bar?: UsualBarProps;
  note?: string;
  /** The row in words, for screen readers. */
  summary: string;
  onPress?: () => void;
  testID: string;
}

function CellText({ text, quiet, fill }: Cell & { fill?: boolean }) {
  return (
    <Text
      variant={quiet ? 'body' : 'value'}
      color={quiet ? 'textSecondary' : 'text'}
      style={[styles.figures, fill && styles.cell]}
      testID="cell"
    >
      {text}
    </Text>
  );
}

/** With `stackUnder`, each cell has a line of its own, named by its column's title. */
function Figures({ row, stackUnder }: { row: TableRow; stackUnder?: readonly string[] }) {
  const name = (
    <Text variant="strong" style={!stackUnder && styles.name}>
      {row.name}
      {row.aside ? <Text variant="caption">{` ${row.aside}`}</Text> : null}
    </Text>
  );
  if (!stackUnder) {
    return (
      <Row gap="xs" align="baseline">
        {name}
        {row.cells.map((cell, index) => (
          <CellText key={index} {...cell} fill />
        ))}
      </Row>
    );
  }
  return (
    <View>
      {name}
      {row.cells.map((cell, index) => (
        <Row key={index} spread wrap gap="xs" align="baseline">
          <Text variant="caption">{stackUnder[index]}</Text>
          <CellText {...cell} />
        </Row>
      ))}
    </View>
  );
}

function BarRow({ row, stackUnder }: { row: TableRow; stackUnder?: readonly string[] }) {
  const { bar, note, summary, onPress, testID } = row;
  const frame = { 'aria-label': summary, style: styles.row, testID };
  const content = (
    <>
      <Figures row={row} stackUnder={stackUnder} />
      {bar && <UsualBar {...bar} />}
      {note ? <Text variant="caption">{note}</Text> : null}
    </>
  );
  return onPress ? (
    <Touchable {...frame} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...frame} accessible role="group">
      {content}
    </View>
  );
}

/** A table of durations, each row over a bar that sets it against the usual. */
export function BarTable({ titles, rows }: { titles: string[]; rows: readonly TableRow[] }) {
  const cramped = useCramped();
  return (
    <View>
      {!cramped && (
        <Row aria-hidden gap="xs" align="flex-end">
          {titles.map((title, index) => (
            <Text key={title} variant="label" style={index === 0 ? styles.name : styles.cell}>
              {title}
            </Text>
          ))}
        </Row>
      )}
      {rows.map((row, index) => (
        <BarRow key={index} row={row} stackUnder={cramped ? titles.slice(1) : undefined} />
      ))}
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
  name: { flex: 1.1 },
  cell: { flex: 1, textAlign: 'right' },
  figures: { fontVariant: ['tabular-nums'] },
});
