import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, touchTarget, useColors } from '@/theme';
import { formatLongDate, formatMonth, monthOf, shiftMonth } from './dates';
import { IconButton } from './icon-button';
import { DayNumber, MonthGrid } from './month-grid';
import { Row } from './row';
import { Text } from './text';
import { Touchable } from './touchable';
import { useCramped } from './use-cramped';

export interface DayChoice {
  date: string;
  /** The earliest and latest dates that can be chosen. */
  first: string;
  last: string;
  onChange: (date: string) => void;
}

/** A calendar that moves by month or year. */
export function DayPicker({ date, first, last, onChange }: DayChoice) {
  const colors = useColors();
  const [month, setMonth] = useState(monthOf(date));
  const [earliest, latest] = [monthOf(first), monthOf(last)];

  const cramped = useCramped();
  const title = (
    <Text variant="strong" align="center" aria-live="polite">
      {formatMonth(month)}
    </Text>
  );

  function move(months: number) {
    const next = shiftMonth(month, months);
    setMonth(next < earliest ? earliest : next > latest ? latest : next);
  }

  function renderDay(day: string, dayOfMonth: number) {
    const outside = day < first || day > last;
    const chosen = day === date;
    return (
      <Touchable
        aria-label={formatLongDate(day, { year: true })}
        disabled={outside}
        onPress={() => onChange(day)}
        style={[
          styles.day,
          outside && styles.outside,
          chosen && { backgroundColor: colors.accent },
        ]}
      >
        <DayNumber day={dayOfMonth} color={chosen ? 'onAccent' : 'text'} />
      </Touchable>
    );
  }

  return (
    <View style={styles.picker}>
      {cramped && title}
      <Row wrap spread style={styles.months}>
        <IconButton
          icon="play-back-outline"
          label="Previous year"
          disabled={month <= earliest}
          onPress={() => move(-12)}
        />
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={month <= earliest}
          onPress={() => move(-1)}
        />
        {!cramped && <View style={styles.month}>{title}</View>}
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={month >= latest}
          onPress={() => move(1)}
        />
        <IconButton
          icon="play-forward-outline"
          label="Next year"
          disabled={month >= latest}
          onPress={() => move(12)}
        />
      </Row>
      <View style={styles.sixWeeks}>
        <MonthGrid month={month} renderDay={renderDay} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm, marginHorizontal: -space.md },
  months: { gap: 0 },
  month: { flex: 1 },
  // A fixed height keeps the arrows still from month to month.
  sixWeeks: { minHeight: 6 * touchTarget + space.xxl },
  day: {
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  outside: { opacity: 0.25 },
});
