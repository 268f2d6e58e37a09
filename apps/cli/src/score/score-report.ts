import type { DayScore } from '@recovery/core';
import type { HealthImport } from '@recovery/imports';
import { describeImport } from '@recovery/imports/describe';

const NONE = '-';
const MARK = '*';

const duration = (minutes: number) =>
  `${Math.floor(minutes / 60)}h ${String(minutes % 60).padStart(2, '0')}m`;
const marked = (value: number | null, calibrating: boolean) =>
  value === null ? `${NONE} ` : `${value}${calibrating ? MARK : ' '}`;
const whole = (value: number | null | undefined) =>
  value === null || value === undefined ? NONE : String(Math.round(value));

const COLUMNS: [heading: string, cell: (day: DayScore) => string][] = [
  ['Date      ', (day) => day.date],
  ['Recovery ', (day) => marked(day.recovery, day.calibrating)],
  ['HRV', (day) => whole(day.inputs.hrv?.today)],
  ['RHR', (day) => whole(day.inputs.rhr?.today)],
  ['Strain ', (day) => marked(day.strain, day.strainCalibrating)],
  ['Target', (day) => `${day.strainTargetLow}-${day.strainTargetHigh}`],
  ['Sleep', (day) => (day.sleep ? duration(day.sleep.asleep) : NONE)],
  ['Debt', (day) => duration(day.sleepDebtMin)],
  ['Stress', (day) => whole(day.stress)],
  ['Reserve', (day) => whole(day.reserve)],
];

function table(days: DayScore[]): string[] {
  const rows = [
    COLUMNS.map(([heading]) => heading),
    ...days.map((day) => COLUMNS.map(([, cell]) => cell(day))),
  ];
  const widths = COLUMNS.map((_, at) => Math.max(...rows.map((row) => row[at]!.length)));
  const lines = rows.map((row) => row.map((cell, at) => cell.padStart(widths[at]!)).join('  '));
  const calibrating = lines.some((line) => line.includes(MARK));
  return calibrating ? [...lines, `${MARK} calibrating: fewer than 14 days of history`] : lines;
}

/** A row a day, then what was read and what was left out. */
export function scoreReport(days: DayScore[], data: HealthImport): string {
  const { types, sources, leftOut, zone } = describeImport(data);
  const listed = (title: string, rows: [string, number][]) =>
    rows.length > 0 ? [`${title}: ${rows.map(([name, n]) => `${name} (${n})`).join(', ')}`] : [];
  const notes = [
    ...listed('Read', types),
    ...listed('Sources', sources),
    ...listed('Left out', leftOut),
    zone,
  ];
  return [
    ...(days.length > 0 ? table(days) : ['No day has records to score.']),
    '',
    // Source names are the file's own text.
    ...notes.map((line) => line.replace(/\p{Cc}/gu, ' ')),
  ].join('\n');
}
