import type { Comparison, DayScore } from '@recovery/core';

/** HRV and resting heart rate are the very readings that recovery uses. */
export const vitals = {
  rhr: (day) => day.inputs.rhr,
  hrv: (day) => day.inputs.hrv,
  resp: (day) => day.vitals.resp,
  spo2: (day) => day.vitals.spo2,
  daytimeHr: (day) => day.vitals.daytimeHr,
} satisfies Record<string, (day: DayScore) => Comparison | null>;

export type Vital = keyof typeof vitals;
