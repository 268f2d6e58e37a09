/** Seeded random numbers. Each day and subject has its own, so no day depends on the one before. */
export class Dice {
  private state = 0;

  constructor(...seeds: number[]) {
    for (const seed of seeds) this.state = Math.floor(this.next() * 2 ** 32) ^ seed;
  }

  /** From 0 up to 1: a counter, scrambled by MurmurHash3's finaliser. */
  next(): number {
    let bits = (this.state = (this.state + 0x9e3779b9) | 0);
    bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }

  between(low: number, high: number): number {
    return low + (high - low) * this.next();
  }

  whole(low: number, high: number): number {
    return Math.floor(this.between(low, high + 1));
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  /** Bell-shaped, and never more than three spreads from the centre. */
  around(centre: number, spread: number): number {
    return centre + spread * 2 * (this.next() + this.next() + this.next() - 1.5);
  }
}
