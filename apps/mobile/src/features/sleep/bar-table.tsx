import { Fragment } from 'react';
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

interface RowProps {
  row: TableRow;
  /** The titles of its cells. */
  titles: readonly string[];
}

function Figures({ row, titles }: RowProps) {
  const stacked = useCramped();
  const name = (
    <Text variant="strong" style={!stacked && styles.name}>
      {row.name}
      {row.aside ? <Text variant="caption">{` ${row.aside}`}</Text> : null}
    </Text>
  );
  if (!stacked) {
    return (
      <Row gap="xs" align="baseline">
        {name}
        {row.cells.map((cell, index) => (
          <Fragment key={index}>
            <Text style={styles.spokenOnly}>{titles[index]}</Text>
            <CellText {...cell} fill />
          </Fragment>
        ))}
      </Row>
    );
  }
  return (
    <View>
      {name}
      {row.cells.map((cell, index) => (
        <Row key={index} spread wrap gap="xs" align="baseline">
          <Text variant="caption">{titles[index]}</Text>
          <CellText {...cell} />
        </Row>
      ))}
    </View>
  );
}

function BarRow({ row, titles }: RowProps) {
  const { bar, note, onPress, testID } = row;
  const content = (
    <>
      <Figures row={row} titles={titles} />
      {bar && <UsualBar {...bar} />}
      {note ? <Text variant="caption">{note}</Text> : null}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row} testID={testID}>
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
        <BarRow key={index} row={row} titles={titles.slice(1)} />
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
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
  figures: { fontVariant: ['tabular-nums'] },
});
