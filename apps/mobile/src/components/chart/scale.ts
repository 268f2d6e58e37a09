type Span = readonly [number, number];

/** Maps `domain` onto `range` in a straight line. A domain of no width maps to the middle. */
export function linearScale([from, to]: Span, [start, end]: Span): (value: number) => number {
  if (from === to) return () => (start + end) / 2;
  return (value) => start + ((value - from) / (to - from)) * (end - start);
}

/** An SVG path through the points, broken wherever one is null. */
export function linePath(points: readonly (Span | null)[]): string {
  return points
    .map((point, index) => {
      if (!point) return '';
      const at = `${point[0].toFixed(1)} ${point[1].toFixed(1)}`;
      // A line of no length leaves a dot for a point that stands alone.
      return points[index - 1] ? `L${at}` : `M${at}h0`;
    })
    .join('');
}
