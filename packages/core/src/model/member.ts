import type { OffsetChange } from '../time/calendar';

/** The member's own word on a day's night. */
export type NightCorrection =
  | { kind: 'ignore' }
  | { kind: 'awake' }
  /** Another device's record, a new bedtime, a new wake, or several of these. */
  | { kind: 'adjust'; source?: string; bedtime?: number; wake?: number };

/** All that scoring needs besides records and the time. */
export interface Member {
  birthYear: number;
  maxHeartRate?: number | null;
  offsets: readonly OffsetChange[];
  /** By date. */
  corrections?: Readonly<Record<string, NightCorrection>>;
}
