import type { IngredientTable } from '../../pricing/ingredientTable';
import type { KrogerProduct } from '../kroger/krogerSchemas';
import { DEPARTMENT_NAMES } from './categoryRules';
import type { IngredientQuery } from './ingredientQuery';
import { createNameScorer } from './nameScoring';
import { parseProductText, parseWordList } from './productText';

const PENALTIES = { missingPreferredWord: 2, unconfirmedDepartment: 1.5 };
/** Less than the penalty of one unknown word, which would be a brand. */
const MAX_UNBRANDED_NAME_PENALTY = 1.25;
/** These hold every kind of product, so they neither confirm nor exclude a match. */
const GENERIC_DEPARTMENTS = ['Natural & Organic', 'International'];
const NON_FOOD_DEPARTMENTS = ['Baby', 'Beauty', 'Personal Care', 'Pet Care'];
/** A product cannot state a different word of a group than the ingredient does. */
const EXCLUSIVE_WORD_GROUPS = [
  'white yellow red green black brown orange',
  'salted unsalted',
  'sweetened unsweetened',
  'boneless bonein',
  'ground whole skim',
  'raw cooked',
  'firm silken soft',
  'sweet hot',
].map(parseWordList);

function hasConflictingWord({ requestedWords, rejectedWords }: IngredientQuery, words: string[]): boolean {
  const isConflict = (group: string[]) => {
    const statedWords = group.filter((word) => words.includes(word));
    const requestedGroupWords = group.filter((word) => requestedWords.includes(word));
    return (
      statedWords.length > 0 &&
      requestedGroupWords.length > 0 &&
      !statedWords.some((word) => requestedGroupWords.includes(word))
    );
  };
  return rejectedWords.some((word) => words.includes(word)) || EXCLUSIVE_WORD_GROUPS.some(isConflict);
}

/** Returns a function that gives a product's penalty as a match for a query, or null for a wrong product. */
export function createProductScorer(table: IngredientTable) {
  const scoreName = createNameScorer(table);

  return function scoreProduct(query: IngredientQuery, product: KrogerProduct): number | null {
    const departments = product.categories.filter((name) => !GENERIC_DEPARTMENTS.includes(name));
    const isDepartmentConfirmed = departments.some((name) => query.departmentNames.includes(name));
    if (departments.length > 0 && !isDepartmentConfirmed) return null;
    if (departments.some((name) => NON_FOOD_DEPARTMENTS.includes(name))) return null;

    const text = parseProductText(product.description, product.brand);
    const isFrozen = product.isFrozen || departments.includes(DEPARTMENT_NAMES.frozen);
    const words = [...text.clauses.flat(), ...text.additionWords, ...(isFrozen ? ['frozen'] : [])];
    if (hasConflictingWord(query, words) || query.mandatoryWords.some((word) => !words.includes(word)))
      return null;
    const namePenalty = scoreName(query, text, words);
    if (namePenalty === Infinity) return null;

    if (!isDepartmentConfirmed) {
      // Without a department, only the name separates fresh jalapeños from canned and fresh basil from dried.
      const isUnbranded = text.brandWords.length === 0 && namePenalty <= MAX_UNBRANDED_NAME_PENALTY;
      if (['produce', 'herb'].includes(query.category) && !words.includes('fresh') && !isUnbranded)
        return null;
      if (['canned', 'spice', 'condiment'].includes(query.category) && words.includes('fresh')) return null;
    }
    const missingWordCount = query.preferredWords.filter((word) => !words.includes(word)).length;
    return (
      namePenalty +
      missingWordCount * PENALTIES.missingPreferredWord +
      (isDepartmentConfirmed ? 0 : PENALTIES.unconfirmedDepartment)
    );
  };
}
