import { CATEGORY_RULES, DEPARTMENT_NAMES, type MatchCategory } from './categoryRules';
import { parseWordList } from './productText';
import { WORD_RULES } from './wordRules';

export interface MatchingRule {
  departmentNames: string[];
  allowedWords: string[];
  rejectedWords: string[];
  mandatoryWords: string[];
  omissibleWords: string[];
}

const PARSED_WORD_RULES = WORD_RULES.map((rule) => ({
  ...rule,
  when: rule.when.map(parseWordList),
  allow: parseWordList(rule.allow),
  reject: parseWordList(rule.reject),
  omit: parseWordList(rule.omit),
  require: parseWordList(rule.require),
}));

/** Merges the rules that apply to an ingredient of `category` whose name has `words`. */
export function getMatchingRule(category: MatchCategory, words: readonly string[]): MatchingRule {
  const [categoryDepartments, categoryWords] = CATEGORY_RULES[category];
  const rules = PARSED_WORD_RULES.filter(
    (rule) =>
      (rule.categories?.includes(category) ?? true) &&
      rule.when.every((list) => list.some((word) => words.includes(word))),
  );
  const departments = rules.findLast((rule) => rule.departments)?.departments ?? categoryDepartments;
  return {
    departmentNames: departments.map((department) => DEPARTMENT_NAMES[department]),
    allowedWords: [...parseWordList(categoryWords), ...rules.flatMap((rule) => rule.allow)],
    omissibleWords: rules.flatMap((rule) => rule.omit),
    mandatoryWords: rules.flatMap((rule) => rule.require),
    rejectedWords: rules.flatMap((rule) => rule.reject).filter((word) => !words.includes(word)),
  };
}
