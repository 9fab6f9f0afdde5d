import { COOKING_STYLES } from '@/domain/recipe/schema';
import type { CatalogDish, CatalogVariant } from '../catalog/dishFiles';
import { tokenizeDishName } from './vocabulary';

/** One name of one variant. */
export interface NameEntry {
  name: string;
  /** Unique and sorted. A query must contain all of them. */
  tokens: readonly string[];
  titleTokens: readonly string[];
  /**
   * The other meaningful tokens that a query may contain. A phrase applies only when the query has its last
   * token, so "rice noodles" allows "noodles" but not "rice" alone.
   */
  impliedPhrases: readonly (readonly string[])[];
  /** True for a keyword joined to a name of the dish. A name that a file states takes precedence. */
  isDerived: boolean;
  dish: CatalogDish;
  variant: CatalogVariant;
}

const containsTokens = (name: string, phrase: string) => {
  const nameTokens = tokenizeDishName(name);
  return tokenizeDishName(phrase).every((token) => nameTokens.includes(token));
};

const isServedWithRice = ({ recipes }: CatalogVariant) =>
  COOKING_STYLES.every((style) => recipes[style].ingredients.some(({ row }) => /\brice$/.test(row.name)));

/** Returns the titles and aliases that the dish file assigns to `variant`. */
export const listStatedNames = (dish: CatalogDish, variant: CatalogVariant): string[] => [
  variant.title,
  ...variant.aliases,
  ...(variant === dish.variants[0] ? dish.names : []),
];

function listVariantEntries(dish: CatalogDish, variant: CatalogVariant): NameEntry[] {
  const { title, keywords, impliedWords } = variant;
  const titleTokens = tokenizeDishName(title);
  const impliedPhrases = [
    ...[...titleTokens, ...keywords.flatMap(tokenizeDishName)].map((token) => [token]),
    ...[...impliedWords, ...(isServedWithRice(variant) ? ['with rice'] : [])].map(tokenizeDishName),
  ];
  const createEntry = (name: string, isDerived: boolean): NameEntry => ({
    name,
    tokens: [...new Set(tokenizeDishName(name))].sort(),
    titleTokens,
    impliedPhrases,
    isDerived,
    dish,
    variant,
  });
  // "Beef and Broccoli" already names a protein, so "chicken" is not joined to it.
  const conflictingKeywords = dish.variants
    .flatMap((other) => (other === variant ? [] : other.keywords))
    .filter((keyword) => !containsTokens(title, keyword));
  const baseNames = dish.names.filter(
    (name) => !conflictingKeywords.some((keyword) => containsTokens(name, keyword)),
  );
  return [
    ...listStatedNames(dish, variant).map((name) => createEntry(name, false)),
    ...keywords.flatMap((keyword) => baseNames.map((name) => createEntry(`${keyword} ${name}`, true))),
  ];
}

/** Lists the distinct names of `dishes`, and a conflict for each name that two variants claim. */
export function listNameEntries(dishes: readonly CatalogDish[]): {
  entries: NameEntry[];
  conflicts: string[];
} {
  const candidates = dishes
    .flatMap((dish) => dish.variants.flatMap((variant) => listVariantEntries(dish, variant)))
    .sort((left, right) => Number(left.isDerived) - Number(right.isDerived));
  const entriesByKey = new Map<string, NameEntry>();
  const conflicts = new Set<string>();
  for (const entry of candidates) {
    const key = entry.tokens.join(' ');
    const existing = entriesByKey.get(key);
    if (!existing) entriesByKey.set(key, entry);
    else if (existing.variant !== entry.variant && existing.isDerived === entry.isDerived) {
      conflicts.add(
        `"${existing.name}" of ${existing.variant.id} and "${entry.name}" of ${entry.variant.id} are the same name; remove one.`,
      );
    }
  }
  return { entries: [...entriesByKey.values()], conflicts: [...conflicts] };
}
