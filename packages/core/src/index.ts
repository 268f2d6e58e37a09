export {
  type FactorComparison,
  type FactorInsight,
  factorInsights,
  INSIGHT_GROUP_DAYS,
} from './insights/factor-insights';
export { groupBy } from './maths/group';
export { clamp, mean, median, round, sum } from './maths/numbers';
export * from './model/day-digest';
export type * from './model/day-score';
export type * from './model/member';
export { type DayPack, dayPack, type SampleRun, unpack } from './records/day-pack';
export { mergePacks } from './records/merge-packs';
export {
  type LeftOut,
  LONGEST_RECORD_DAYS,
  PackBuilder,
  packRecords,
} from './records/pack-builder';
export { decodePack, encodePack, type StoredPack } from './records/pack-codec';
export * from './records/records';
export { Calendar, type OffsetChange } from './time/calendar';
export { dateOfDay, dayOfDate, shiftDate } from './time/dates';
export { DAY, HOUR, MINUTE, MINUTES_PER_DAY, type Span, utcDayOf } from './time/units';
