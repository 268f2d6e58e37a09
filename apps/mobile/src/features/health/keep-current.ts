import { Calendar, MINUTE } from '@recovery/core';
import { onClockChange, onForeground } from '@/platform/clock';
import type { HealthSession } from './health-session';

/** Stress and the reserve move with the clock even when no record arrives. */
const staleAfterMs = 15 * MINUTE;

/** Refreshes now, on return to the app, at midnight, and when the clock or the zone has moved. */
export function keepCurrent(session: HealthSession): () => void {
  let last = { time: 0, offset: 0 };
  const reading = () => ({ time: Date.now(), offset: new Date().getTimezoneOffset() });

  function refresh() {
    last = reading();
    void session.refresh();
  }

  function refreshIfStale() {
    const { time, offset } = reading();
    const calendar = new Calendar(session.state.getState().overview.offsets);
    const isCurrent =
      time >= last.time &&
      time - last.time < staleAfterMs &&
      offset === last.offset &&
      calendar.dayOf(time) === calendar.dayOf(last.time);
    if (!isCurrent) refresh();
  }

  refresh();
  const stops = [onForeground(refresh), onClockChange(refreshIfStale)];
  return () => stops.forEach((stop) => stop());
}
