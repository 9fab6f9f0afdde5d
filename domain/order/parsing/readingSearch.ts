/** Bounds the search, which would otherwise be exponential in the number of amounts. */
const MAX_CHANGE_COUNT = 2;
const MAX_AMOUNT_COUNT = 40;

/**
 * Chooses one reading per amount so that they sum to `targetCents`, with the fewest departures from the
 * first readings. Returns null when no choice does.
 */
export function findReadingsWithSum(
  readingLists: readonly (readonly number[])[],
  targetCents: number,
): number[] | null {
  const chosen = readingLists.map((readings) => readings[0] ?? 0);
  function searchChanges(startIndex: number, missingCents: number, changeCount: number): boolean {
    if (changeCount === 0) return missingCents === 0;
    for (let index = startIndex; index < readingLists.length; index++) {
      const [first = 0, ...others] = readingLists[index] ?? [];
      for (const cents of others) {
        chosen[index] = cents;
        if (cents !== first && searchChanges(index + 1, missingCents - cents + first, changeCount - 1))
          return true;
      }
      chosen[index] = first;
    }
    return false;
  }
  const missingCents = chosen.reduce((remainder, cents) => remainder - cents, targetCents);
  const maxChangeCount = readingLists.length > MAX_AMOUNT_COUNT ? 0 : MAX_CHANGE_COUNT;
  for (let changeCount = 0; changeCount <= maxChangeCount; changeCount++) {
    if (searchChanges(0, missingCents, changeCount)) return chosen;
  }
  return null;
}
