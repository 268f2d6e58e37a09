import { hasReserve, reserveExtremes, shiftDate } from '@recovery/core';
import type { ReserveView } from '../use-reserve-view';

export const WEEK_DAYS = 7;

export interface WeekDay {
  date: string;
  /** Null on a day without records. */
  levels: { open: number; high: number; low: number; close: number; restarted: boolean } | null;
}

/** The seven days ending with the viewed one. */
export function weekDays({ score, days }: ReserveView): WeekDay[] {
  return Array.from({ length: WEEK_DAYS }, (_, index) => {
    const date = shiftDate(score.date, index + 1 - WEEK_DAYS);
    const day = days.find((one) => one.date === date);
    if (!hasReserve(day)) return { date, levels: null };
    const { high, low } = reserveExtremes(day);
    const { reserveOpen: open, reserve: close, reserveRestarted: restarted } = day;
    return { date, levels: { open, high: high.level, low: low.level, close, restarted } };
  });
}

export function describeLevels({ levels }: WeekDay): string {
  if (!levels) return 'Nothing recorded';
  const { open, high, low, restarted } = levels;
  return `${restarted ? 'Restarted at' : 'Carried in'} ${open} · high ${high} · low ${low}`;
}
