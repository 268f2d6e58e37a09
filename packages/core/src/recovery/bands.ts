/** Each band's lowest recovery, and the strain target that it sets. */
export const RECOVERY_BANDS = {
  high: { from: 67, targetLow: 60, targetHigh: 85 },
  moderate: { from: 34, targetLow: 40, targetHigh: 60 },
  low: { from: 0, targetLow: 15, targetHigh: 35 },
} as const;

export type RecoveryBand = keyof typeof RECOVERY_BANDS;

export function recoveryBand(recovery: number): RecoveryBand {
  if (recovery >= RECOVERY_BANDS.high.from) return 'high';
  return recovery >= RECOVERY_BANDS.moderate.from ? 'moderate' : 'low';
}

export const strainTargetFor = (recovery: number | null) =>
  RECOVERY_BANDS[recovery === null ? 'moderate' : recoveryBand(recovery)];
