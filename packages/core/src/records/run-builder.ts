import { type SampleRun, sampleRun } from './day-pack';
import { sortDistinct } from './order';
import type { SampleKind } from './records';

/** Collects samples of one kind in any order. */
export class RunBuilder {
  private readonly starts: number[] = [];
  private readonly ends: number[] = [];
  private readonly values: number[] = [];
  private inOrder = true;

  constructor(readonly kind: SampleKind) {}

  get size(): number {
    return this.starts.length;
  }

  add(start: number, end: number, value: number): void {
    const { starts } = this;
    if (starts.length > 0 && start <= starts[starts.length - 1]!) this.inOrder = false;
    starts.push(start);
    this.ends.push(end);
    this.values.push(value);
  }

  finish(): SampleRun {
    const { starts, ends, values } = this;
    const order = this.inOrder
      ? null
      : sortDistinct(
          starts.map((_, index) => index),
          (a, b) => starts[a]! - starts[b]! || ends[a]! - ends[b]! || values[a]! - values[b]!,
        );
    const column = (cells: number[]) => new Float64Array(order?.map((at) => cells[at]!) ?? cells);
    return sampleRun(this.kind, column(starts), column(ends), column(values));
  }
}
