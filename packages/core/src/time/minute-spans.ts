import { firstWhere } from '../maths/search';
import { nearestMinute, type Span } from './units';

/** Minutes counted from 1970, from `from` up to, not including, `to`. */
export interface MinuteSpan {
  from: number;
  to: number;
}

export const minutesOf = ({ start, end }: Span): MinuteSpan => ({
  from: nearestMinute(start),
  to: nearestMinute(end),
});

/** The same minutes as spans that are in order and apart. */
export function joinSpans(spans: MinuteSpan[]): MinuteSpan[] {
  const joined: MinuteSpan[] = [];
  for (const { from, to } of spans.sort((a, b) => a.from - b.from)) {
    const last = joined[joined.length - 1];
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else joined.push({ from, to });
  }
  return joined;
}

/** Of spans whose starts and ends both ascend, those that overlap or touch `from` to `to`. */
export function spansTouching<T extends MinuteSpan>(
  spans: readonly T[],
  from: number,
  to: number,
): T[] {
  const first = firstWhere(spans, (span) => span.to >= from);
  let last = first;
  while (last < spans.length && spans[last]!.from <= to) last++;
  return spans.slice(first, last);
}
