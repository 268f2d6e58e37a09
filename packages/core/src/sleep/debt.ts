import type { DayDigest } from '../model/day-digest';
import type { DebtNight, NightKind } from '../model/day-score';

export const DEBT_NIGHTS = 7;

export type SleptDay = Pick<DayDigest, 'date' | 'night' | 'napMin'>;

/** A night's shortfall against the usual of its kind. A long night repays nothing. */
export function debtNight(
  { date, night, napMin }: SleptDay,
  usualSleep: Record<NightKind, number | null>,
): DebtNight {
  if (!night) return { date, asleep: null, kind: null, usual: null, shortfall: 0, napMin };
  const { asleep, kind } = night;
  const usual = usualSleep[kind];
  return { date, asleep, kind, usual, shortfall: Math.max(0, (usual ?? 0) - asleep), napMin };
}

export const totalDebt = (nights: readonly DebtNight[]): number =>
  nights.reduce((total, night) => total + night.shortfall, 0);
