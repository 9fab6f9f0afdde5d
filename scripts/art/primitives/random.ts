import { createHash } from 'node:crypto';

let state = 1;

/** Restarts the sequence from `name`, so that a picture does not depend on those drawn before it. */
export function seedRandomSequence(name: string): void {
  state = createHash('sha256').update(name).digest().readInt32BE() | 1;
}

/** Returns the next xorshift32 value, scaled to [minimum, maximum). */
export function sampleRange(minimum: number, maximum: number): number {
  state ^= state << 13;
  state ^= state >>> 17;
  state ^= state << 5;
  return minimum + ((state >>> 0) / 2 ** 32) * (maximum - minimum);
}

export const sampleOffset = (limit: number) => sampleRange(-limit, limit);

export const sampleItem = <Item>(items: readonly Item[]) => items[Math.floor(sampleRange(0, items.length))]!;
