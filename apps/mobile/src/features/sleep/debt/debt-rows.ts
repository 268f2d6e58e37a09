import { type DebtNight, leftAfterNaps } from '@recovery/core';
import { formatDuration, noValue } from '@recovery/core/format';
import { formatDate } from '@/components/dates';
import type { TableRow } from '../bar-table';

function noteOn(night: DebtNight, week: readonly DebtNight[]): string {
  const { asleep, kind, napMin, shortfall } = night;
  const standsOut = kind === 'estimated' && week.some((other) => other.kind === 'measured');
  const left = shortfall > 0 ? `, leaving ${formatDuration(leftAfterNaps(night))}` : '';
  return [
    asleep === 0 && 'Awake all night',
    standsOut && 'Estimated from time in bed',
    napMin > 0 && `Napped ${formatDuration(napMin)}${left}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function debtRow(night: DebtNight, week: readonly DebtNight[]): TableRow {
  const { date, asleep, usual, shortfall } = night;
  const row = { name: formatDate(date, 'EEE d'), note: noteOn(night, week), testID: 'debt-night' };
  if (asleep === null) {
    return { ...row, cells: ['Missing', noValue, noValue].map((text) => ({ text, quiet: true })) };
  }
  const scale = Math.max(...week.map((one) => Math.max(one.asleep ?? 0, one.usual ?? 0)));
  return {
    ...row,
    cells: [
      { text: formatDuration(asleep) },
      { text: usual === null ? noValue : formatDuration(usual), quiet: true },
      { text: formatDuration(shortfall), quiet: shortfall === 0 },
    ],
    bar: { value: asleep, usual, scale, color: 'sleep', showsShortfall: true },
  };
}
