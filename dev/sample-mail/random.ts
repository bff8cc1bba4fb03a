// Reading a global is slow in Jest's sandbox, and image noise needs millions of values.
const { imul } = Math;

/** A seeded generator, so that every run produces the same mail. */
export class Random {
  private readonly remainingItems = new Map<readonly unknown[], unknown[]>();

  constructor(private state: number) {}

  /** Mulberry32. Returns a value in [0, 1). */
  nextFloat(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let value = imul(this.state ^ (this.state >>> 15), this.state | 1);
    value ^= value + imul(value ^ (value >>> 7), value | 61);
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  nextInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.nextFloat() * (maximum - minimum + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat() < probability;
  }

  /** Samples without replacement: no item of one array repeats until all have been returned. */
  pickItem<Item>(items: readonly Item[]): Item {
    const remaining = (this.remainingItems.get(items) ?? []) as Item[];
    if (remaining.length === 0) remaining.push(...items);
    this.remainingItems.set(items, remaining);
    const [item] = remaining.splice(this.nextInteger(0, remaining.length - 1), 1);
    if (item === undefined) throw new Error('items is empty');
    return item;
  }
}
