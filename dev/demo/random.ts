const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that the demo games are the same on every machine. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = ((seed + 1) * 2_654_435_761) % MODULUS;
  }

  drawFloat(minimum = 0, maximum = 1): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return minimum + (this.state / MODULUS) * (maximum - minimum);
  }

  drawBoolean(probability: number): boolean {
    return this.drawFloat() < probability;
  }

  /** A `skew` above 1 favours the first items. */
  drawItem<Item>(items: readonly Item[], skew = 1): Item {
    const item = items[Math.floor(this.drawFloat() ** skew * items.length)];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }
}
