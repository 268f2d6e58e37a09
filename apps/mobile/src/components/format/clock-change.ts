import type { Calendar, Span } from '@recovery/core';
import { formatDuration } from '@recovery/core/format';

/** "clock went back 1h", or null if the member's clock ran steadily through the span. */
export function clockChangeIn(calendar: Calendar, { start, end }: Span): string | null {
  const shift = calendar.offsetAt(end) - calendar.offsetAt(start);
  if (shift === 0) return null;
  return `clock went ${shift > 0 ? 'forward' : 'back'} ${formatDuration(shift)}`;
}
