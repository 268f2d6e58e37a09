import { type DebtNight, leftAfterNaps } from '@recovery/core';
import { formatDate, formatDuration, formatLongDate, noValue } from '@/components/format';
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
  const note = noteOn(night, week);
  const row = { name: formatDate(date, 'EEE d'), note, testID: 'debt-night' };
  const say = (words: string) => `${formatLongDate(date)}: ${words}. ${note}`;
  if (asleep === null) {
    const cells = ['Missing', noValue, noValue].map((text) => ({ text, quiet: true }));
    return { ...row, cells, summary: say('missing') };
  }
  const [slept, short] = [formatDuration(asleep), formatDuration(shortfall)];
  const against = usual === null ? noValue : formatDuration(usual);
  const scale = Math.max(...week.map((one) => Math.max(one.asleep ?? 0, one.usual ?? 0)));
  return {
    ...row,
    cells: [{ text: slept }, { text: against, quiet: true }, { text: short, quiet: !shortfall }],
    bar: { value: asleep, usual, scale, color: 'sleep', showsShortfall: true },
    summary: say(`${slept} asleep, usual ${against}, ${short} short`),
  };
}
