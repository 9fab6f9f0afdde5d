/** Converts a comma-separated list of regular expression sources to one non-capturing alternation. */
export const joinTerms = (terms: string): string => `(?:${terms.trim().split(/,\s+/).join('|')})`;

/** Matches text that consists of one of `terms`. */
export const createExactPattern = (terms: string): RegExp => new RegExp(`^${joinTerms(terms)}$`);

/** Matches text that contains one of `terms` as whole words. A term may have its own `^` or `$`. */
export const createSearchPattern = (terms: string): RegExp => new RegExp(`\\b${joinTerms(terms)}\\b`);

export const createWordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));
