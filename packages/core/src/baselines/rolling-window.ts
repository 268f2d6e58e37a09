import { firstAtLeast } from '../maths/search';

/** A series' values from some day on. Days only move forward. */
export class RollingWindow {
  private readonly days: number[] = [];
  private readonly values: number[] = [];
  private first = 0;
  /** `values` from `sortedFrom` up to `sortedTo`, ascending. Brought up to date when read. */
  private ascending: number[] = [];
  private sortedFrom = 0;
  private sortedTo = 0;

  get size(): number {
    return this.values.length - this.first;
  }

  add(day: number, value: number): void {
    this.days.push(day);
    this.values.push(value);
  }

  since(day: number): this {
    while (this.first < this.days.length && this.days[this.first]! < day) this.first++;
    return this;
  }

  /** The values in ascending order, valid until the window next changes. */
  sorted(): readonly number[] {
    const { values, first } = this;
    const changes = first - this.sortedFrom + values.length - this.sortedTo;
    if (changes * 3 > this.size) {
      this.ascending = Array.from(new Float64Array(values.slice(first)).sort());
    } else {
      while (this.sortedFrom < first && this.sortedTo < values.length) {
        this.replace(values[this.sortedFrom++]!, values[this.sortedTo++]!);
      }
      while (this.sortedFrom < first) {
        this.replace(values[this.sortedFrom++]!, Infinity);
        this.ascending.pop();
      }
      while (this.sortedTo < values.length) {
        this.ascending.push(Infinity);
        this.replace(Infinity, values[this.sortedTo++]!);
      }
    }
    this.sortedFrom = first;
    this.sortedTo = values.length;
    return this.ascending;
  }

  /** Shifts only the values between the one that leaves and the one that joins. */
  private replace(leaving: number, joining: number): void {
    const list = this.ascending;
    let at = firstAtLeast(list, leaving);
    for (; at > 0 && list[at - 1]! > joining; at--) list[at] = list[at - 1]!;
    for (; at < list.length - 1 && list[at + 1]! < joining; at++) list[at] = list[at + 1]!;
    list[at] = joining;
  }
}
