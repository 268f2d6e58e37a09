import { CALIBRATION_DAYS, type DayScore } from '@recovery/core';
import { capitalise, formatList, measures } from '@recovery/core/format';
import { type Vital, vitals } from './vitals';

/** Names what stands out: "Resting heart rate above usual". */
export function vitalsSummary(score: DayScore): string {
  const readings = (Object.keys(vitals) as Vital[]).flatMap((vital) => {
    const reading = vitals[vital](score);
    return reading ? { ...reading, name: measures[vital].name } : [];
  });
  if (readings.length === 0) return 'Heart, breathing and blood oxygen';
  const settled = readings.filter(({ validDays }) => validDays >= CALIBRATION_DAYS);
  if (settled.length === 0) return 'Learning your usual';

  const phrases = ['above', 'below'].flatMap((side) => {
    const names = settled.filter(({ status }) => status === side).map(({ name }) => name);
    return names.length > 0 ? `${capitalise(formatList(names))} ${side} usual` : [];
  });
  return phrases.join('\n') || 'Nothing above or below usual';
}
