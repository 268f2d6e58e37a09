import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorRole, space } from '@/theme';
import { Text } from './text';
import { useCramped } from './use-cramped';

const weekdays = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

interface Props {
  /** `YYYY-MM`. */
  month: string;
  renderDay: (date: string, dayOfMonth: number) => ReactNode;
}

/** A month in seven columns, from Monday. */
export function MonthGrid({ month, renderDay }: Props) {
  const start = parseISO(month);
  const days = eachDayOfInterval({ start, end: endOfMonth(start) });
  return (
    <View style={styles.grid}>
      {weekdays.map((letter, index) => (
        <Text
          key={index}
          aria-hidden
          variant="label"
          align="center"
          style={[styles.cell, styles.weekday]}
        >
          {letter}
        </Text>
      ))}
      <View style={{ width: `${(getISODay(start) - 1) * cellPercent}%` }} />
      {days.map((day, index) => (
        <View key={index} style={styles.cell}>
          {renderDay(lightFormat(day, 'yyyy-MM-dd'), index + 1)}
        </View>
      ))}
    </View>
  );
}

/** Seven columns cannot wrap, so a day's number gives way a little where room is short. */
export function DayNumber({ day, color }: { day: number; color: ColorRole }) {
  return (
    <Text variant={useCramped() ? 'small' : 'value'} color={color}>
      {day}
    </Text>
  );
}

const cellPercent = 14.28;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${cellPercent}%` },
  weekday: { paddingBottom: space.sm },
});
