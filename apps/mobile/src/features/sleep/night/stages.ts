import type { SleepStage } from '@recovery/core';
import type { ColorRole } from '@/theme';

export const stageLooks: Record<SleepStage, { name: string; color: ColorRole }> = {
  awake: { name: 'Awake', color: 'stageAwake' },
  rem: { name: 'REM', color: 'stageRem' },
  light: { name: 'Light', color: 'stageLight' },
  deep: { name: 'Deep', color: 'stageDeep' },
  asleep: { name: 'Asleep', color: 'sleep' },
  inBed: { name: 'In bed', color: 'textTertiary' },
};
