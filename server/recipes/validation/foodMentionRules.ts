import { LRUCache } from 'lru-cache';
import { isModifier, tokenizeName } from '../../pricing/ingredientName';
import {
  loadIngredientTable,
  type IngredientCategory,
  type IngredientRow,
} from '../../pricing/ingredientTable';
import { WATER_PATTERN } from '../parseStep';
import type { ParsedRecipe } from '../recipeTypes';
import { collectStepFindings } from './findings';

interface FoodMention {
  words: string[];
  row: IngredientRow;
}

const createWordSet = (words: string) => new Set(tokenizeName(words));

/** Words for what any recipe can produce from its ingredients: "the lime juice", "the garlic paste". */
const DERIVED_FOOD_WORDS = createWordSet(`sauce paste dough batter dressing marinade glaze gravy broth stock
  soup syrup juice zest peel seasoning spice rub blend mix mixture breading crumb crust fat dripping yolk white
  green slaw salad vegetable veggie herb meat cutlet strip chunk ring patty meatball wash brine dip sushi grade`);
/** Ingredient names that are also verbs, colors, shapes or equipment when they stand alone. */
const AMBIGUOUS_WORDS = createWordSet(`roll wrap toast fry chop mince shell clove rib tender orange squash
  bread pickle seed skewer round sprinkle spread spray crumble curry chip steak cream starch sub pop`);
/** A title or section never makes these available: they have to be bought. */
const RAW_CATEGORIES: IngredientCategory[] = [
  'produce',
  'herb',
  'poultry',
  'beef',
  'pork',
  'lamb',
  'seafood',
  'tofu',
  'nut',
  'oil',
];
/** Comparisons, exclusions and cues name a food without using it: "pea-size", "as thick as honey", "the oil separates". */
const NON_USE_PATTERN =
  /\b[a-z]+-(?:sized?|colou?red|like|shaped|free|thick)\b|\boil (?:\w+ to )?(?:separate|split|rise|pool)s?\b|\b(?:like|as \w+ as|than|resembles?|without|no|instead of|(?:size|colou?r|texture|consistency|thickness) of)(?: [\p{L}-]+){1,4}/giu;
const MAX_NAME_WORD_COUNT = 5;

let rowsByName: Map<string, IngredientRow> | undefined;
const nameWordsByRow = new WeakMap<IngredientRow, string[][]>();

function getNameWords(row: IngredientRow): string[][] {
  const nameWords = nameWordsByRow.get(row) ?? [row.name, row.id, ...row.aliases].map(tokenizeName);
  nameWordsByRow.set(row, nameWords);
  return nameWords;
}

function indexRowsByName(): Map<string, IngredientRow> {
  const names = loadIngredientTable().rows.flatMap((row) =>
    getNameWords(row).map((words) => ({ words, row })),
  );
  // Prose says "basil" for "fresh basil". A full name is indexed last, so it takes precedence.
  const shortNames = names.map(({ words, row }) => ({
    words: words.filter((word) => !isModifier(word)),
    row,
  }));
  return new Map([...shortNames, ...names].map(({ words, row }) => [words.join(' '), row]));
}

/** Finds the ingredient names in `words`, preferring the longest name at each position. */
function findFoodMentions(words: string[]): FoodMention[] {
  rowsByName ??= indexRowsByName();
  const mentions: FoodMention[] = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = Math.min(words.length, start + MAX_NAME_WORD_COUNT); end > start; end--) {
      const candidate = words.slice(start, end);
      const row = rowsByName.get(candidate.join(' '));
      if (!row) continue;
      mentions.push({ words: candidate, row });
      start = end - 1;
      break;
    }
  }
  return mentions;
}

/** Variants share most of their steps, and tokenizing them again would dominate the catalog's load time. */
const mentionsByText = new LRUCache<string, FoodMention[]>({
  max: 500,
  memoMethod: (text) =>
    text
      .replace(NON_USE_PATTERN, '§')
      .split(/[.,;:()§]/)
      .flatMap((clause) => findFoodMentions(tokenizeName(clause))),
});

/** Reports foods that the prose names although the recipe neither lists nor makes them. */
export function checkFoodMentions(recipe: ParsedRecipe): string[] {
  const availableNames = [
    ...recipe.ingredients.map(({ row }) => [
      ...getNameWords(row).flat(),
      row.category === 'seafood' ? 'fish' : row.category,
    ]),
    ...recipe.makes.map(tokenizeName),
  ];
  const headings = [...new Set([recipe.title, ...recipe.steps.flatMap((step) => step.section ?? [])])];
  const producedNames = [...availableNames, ...headings.map(tokenizeName)];
  const allProducedWords = producedNames.flat();

  function isAvailable({ words, row }: FoodMention): boolean {
    if (AMBIGUOUS_WORDS.has(words.join(' ')) || WATER_PATTERN.test(row.name)) return true;
    const foodWords = words.filter((word) => !DERIVED_FOOD_WORDS.has(word) && !isModifier(word));
    // A prepared food can combine several ingredients: "the garlic butter".
    const names = row.isShortcut
      ? [allProducedWords]
      : RAW_CATEGORIES.includes(row.category)
        ? availableNames
        : producedNames;
    return names.some((name) => foodWords.every((word) => name.includes(word)));
  }

  return collectStepFindings(recipe, ({ prose, quantities }) => {
    // The names of unbought amounts and labels are free text, so they are checked like prose.
    const freeNames = quantities.filter(({ row, name }) => name !== row?.name).map(({ name }) => name);
    const unlistedNames = [prose, ...freeNames]
      .flatMap((text) => mentionsByText.memo(text))
      .filter((mention) => !isAvailable(mention))
      .map(({ words }) => words.join(' '));
    return [...new Set(unlistedNames)].map(
      (name) =>
        `"${name}" is mentioned but not listed; give its amount in braces, remove it, or add it to \`makes\` if the steps produce it.`,
    );
  });
}
