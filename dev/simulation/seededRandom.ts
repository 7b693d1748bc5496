import { createHash } from 'node:crypto';

/** The same seed gives the same sequence. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  getBytes(length: number): Buffer {
    this.drawCount += 1;
    return createHash('shake128', { outputLength: length }).update(`${this.seed}:${this.drawCount}`).digest();
  }

  /** Returns an integer from 0 to `limit` - 1. */
  getInteger(limit: number): number {
    return this.getBytes(6).readUIntBE(0, 6) % limit;
  }

  isBelow(probability: number): boolean {
    return this.getInteger(1_000_000) < probability * 1_000_000;
  }

  /** Returns undefined for an empty list. */
  pick<Value>(values: readonly Value[]): Value | undefined {
    return values[this.getInteger(Math.max(values.length, 1))];
  }
}
