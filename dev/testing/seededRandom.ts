/** A Park-Miller generator. The same seed gives the same sequence. */
export class SeededRandom {
  private static readonly MODULUS = 2 ** 31 - 1;
  private state: number;

  /** seed must be a positive integer. */
  constructor(seed: number) {
    // Spreads small seeds, whose first values would otherwise all be near 0.
    this.state = (seed * 1_103_515_245) % SeededRandom.MODULUS;
  }

  /** Returns a number from 0 up to, but not including, 1. */
  generateFraction(): number {
    this.state = (this.state * 48_271) % SeededRandom.MODULUS;
    return this.state / SeededRandom.MODULUS;
  }

  /** Returns undefined when items is empty. */
  chooseItem<Item>(items: readonly Item[]): Item | undefined {
    return items[Math.floor(this.generateFraction() * items.length)];
  }
}
