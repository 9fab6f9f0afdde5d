import { isModifier, parseIngredientName, tokenizeName } from './ingredientName';
import type { IngredientRow } from './ingredientRow';
import { CATEGORIES_BY_MODIFIER } from './nameModifiers';

interface IndexEntry {
  row: IngredientRow;
  /** The modifiers that a name must contain to select `row`: "ground" for ground ginger. */
  modifiers: string[];
}

/** The key omits spaces so that "corn starch" and "cornstarch" are equal. */
const splitModifiers = (words: readonly string[]) => ({
  key: words.filter((word) => !isModifier(word)).join(''),
  modifiers: [...new Set(words.filter(isModifier))].sort(),
});

/** Expands "chicken or beef broth" to "chicken broth" and "beef broth", never to "chicken". */
function expandAlternatives(words: string[]): string[][] {
  if (!words.includes('or')) return [words];
  const firstWords = words.slice(0, words.indexOf('or'));
  const lastWords = words.slice(words.lastIndexOf('or') + 1);
  const countNouns = (alternative: string[]) => alternative.filter((word) => !isModifier(word)).length;
  if (countNouns(lastWords) <= 1) return countNouns(firstWords) ? [firstWords, lastWords] : [lastWords];
  return [
    [...firstWords, ...lastWords.slice(-1)],
    ...(countNouns(firstWords) > 1 ? [firstWords] : []),
    lastWords,
  ];
}

/** Builds the name lookup for `rows`. Throws when one name or alias belongs to two rows. */
export function createNameLookup(
  rows: readonly IngredientRow[],
): (name: string) => IngredientRow | undefined {
  const entriesByKey = new Map<string, IndexEntry[]>();
  for (const row of rows) {
    for (const name of [row.name, row.id, ...row.aliases]) {
      const { key, modifiers } = splitModifiers(tokenizeName(name));
      const entries = entriesByKey.get(key) ?? [];
      const duplicate = entries.find((entry) => entry.modifiers.join() === modifiers.join());
      if (duplicate && duplicate.row !== row) {
        throw new Error(`Ingredient name "${name}" belongs to both ${duplicate.row.id} and ${row.id}`);
      }
      if (duplicate) continue;
      // The most specific entry is first.
      entriesByKey.set(
        key,
        [...entries, { row, modifiers }].sort((a, b) => b.modifiers.length - a.modifiers.length),
      );
    }
  }

  function findByWords(words: string[]): IngredientRow | undefined {
    const { key, modifiers } = splitModifiers(words);
    return entriesByKey
      .get(key)
      ?.find(
        (entry) =>
          entry.modifiers.every((modifier) => modifiers.includes(modifier)) &&
          modifiers.every(
            (modifier) =>
              entry.modifiers.includes(modifier) ||
              CATEGORIES_BY_MODIFIER.get(modifier)?.includes(entry.row.category),
          ),
      )?.row;
  }

  return (name) => {
    const { foodWords, qualifiers } = parseIngredientName(name);
    const qualifiedNames = qualifiers.flatMap((words) => [
      [...words, ...foodWords],
      [...foodWords, ...words],
    ]);
    return [...qualifiedNames, ...expandAlternatives(foodWords)].map(findByWords).find(Boolean);
  };
}
