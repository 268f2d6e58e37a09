/** Lengths in milliseconds. Every instant in core is milliseconds since 1970. */
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const MINUTES_PER_DAY = 1440;

/** A stretch of time from `start` up to, not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** The minute, counted from 1970, in which an instant falls. */
export const minuteOf = (instant: number): number => Math.floor(instant / MINUTE);

/** The minute at which a sleep or a workout starts or ends. */
export const nearestMinute = (instant: number): number => minuteOf(instant + MINUTE / 2);

export const utcDayOf = (instant: number): number => Math.floor(instant / DAY);

/** Minutes since midnight, for a minute that may lie on an earlier or a later day. */
export const wrapClock = (minute: number): number =>
  minute - MINUTES_PER_DAY * Math.floor(minute / MINUTES_PER_DAY);
