import path from 'node:path';
import pluralize from 'pluralize';
import { z } from 'zod';
import { normalizeText } from '@/domain/text';
import { DATA_DIRECTORY } from '../../dataDirectory';
import { readDataFile } from '../../pricing/readDataFile';

/** Splits `text` into normalized words, before any vocabulary is applied. */
export const splitWords = (text: string): string[] =>
  normalizeText(text.replace(/\bw\/o(?:ut)?\b/gi, ' without ').replaceAll('+', ' and '))
    .split(' ')
    .filter(Boolean);

const phraseSchema = z.string().transform((text) => splitWords(text).map(pluralize.singular).join(' '));
const phraseListSchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.array(phraseSchema));
const phraseSetSchema = phraseListSchema.transform((phrases): ReadonlySet<string> => new Set(phrases));

const vocabularySchema = z.strictObject({
  connectors: phraseSetSchema,
  neutralWords: phraseSetSchema,
  excludedNames: phraseSetSchema,
  compounds: phraseListSchema.transform((phrases) => phrases.map((phrase) => phrase.split(' '))),
  protectedWords: phraseSetSchema,
  synonyms: z
    .record(phraseSchema, phraseListSchema)
    .transform(
      (synonyms): ReadonlyMap<string, string> =>
        new Map(Object.entries(synonyms).flatMap(([key, phrases]) => phrases.map((phrase) => [phrase, key]))),
    ),
});

export const VOCABULARY = readDataFile(path.join(DATA_DIRECTORY, 'dish-vocabulary.yaml'), vocabularySchema);

const MAX_SYNONYM_WORD_COUNT = Math.max(
  ...[...VOCABULARY.synonyms.keys()].map((phrase) => phrase.split(' ').length),
);

/** Converts `words` to singular tokens, with synonyms rewritten and connectors removed. The order is kept. */
export function convertToTokens(words: readonly string[]): string[] {
  const singularWords = words.map(pluralize.singular);
  const tokens: string[] = [];
  for (let start = 0; start < singularWords.length;) {
    const getPhrase = (end: number) => singularWords.slice(start, end).join(' ');
    let end = Math.min(singularWords.length, start + MAX_SYNONYM_WORD_COUNT);
    while (end > start + 1 && !VOCABULARY.synonyms.has(getPhrase(end))) end--;
    tokens.push(...(VOCABULARY.synonyms.get(getPhrase(end)) ?? getPhrase(end)).split(' '));
    start = end;
  }
  return tokens.filter((token) => !VOCABULARY.connectors.has(token));
}

export const tokenizeDishName = (name: string): string[] => convertToTokens(splitWords(name));

export const isMeaningfulToken = (token: string): boolean => !VOCABULARY.neutralWords.has(token);
