import { capitalizeFirstLetter, collapseWhitespace } from '../text';

/** Bounds the cost of the patterns below. No printed dish name is this long. */
const MAX_PRINTED_NAME_LENGTH = 300;

const NUMBER = String.raw`(?:\d+(?:[./]\d+)?|[½¼¾])`;
const UNIT = String.raw`(?:(?:pcs?|pieces?|pzs?|ct|count|pk|pack|fl\.? ?oz|oz|ounces?|lbs?|pounds?|ml|l|ltr?|liters?|litres?|g|gms?|kg|gal|gallons?|qt|inch(?:es)?|in(?! [a-z]{1,3} )|cm|k?cals?|calories|kj)(?![a-z])\.?|["”″]|'')`;
const MEASURE = String.raw`${NUMBER}(?: ?[-–] ?${NUMBER})?[ -]?${UNIT}`;
const SIZE = String.raw`(?:(?:extra|x)[ -]?large|small|medium|large|regular|personal|sm|med|lg|lrg|reg|x+l|pint|quart|footlong|(?:half|full) (?:order|tray|size|dozen)|dozen|(?:family|party|kids?) size)`;
const SEPARATOR = String.raw`[\s,:;|·•/–—-]`;
const createPattern = (source: string) => new RegExp(source, 'gi');

/** A count before a name, in group 1. The number in "7 Layer Burrito" or "10 pc Wings" is not one. */
export const LEADING_COUNT_PATTERN = new RegExp(
  String.raw`^([1-9]\d?) (?!${UNIT}|&|(?:layer|spice|alarm|way|grain|topping|flavou?r|season|treasure|delight|leche|mare|up|star|item|kind|scoop|and|n)s?\b|cheese (?:pizza|blend|mac)|bean (?:salad|chili)|meats? (?:combo|plate|pizza))`,
  'i',
);

/** Applied in order. A removal that would leave no word is skipped. */
const REMOVAL_PATTERNS = [
  /[®™©℠*†‡]|\((?:r|tm)\)/gi,
  // Emoji, dingbats, variation selectors and joiners.
  /[\u2190-\u21ff\u2300-\u23ff\u25a0-\u27bf\u2b00-\u2bff\ufe0f\u200b-\u200d]|[\ud83c-\ud83e][\udc00-\udfff]/g,
  // Quantities: "2x Tacos", "Tacos ×2".
  /^\d{1,2} ?[x×] | [x×] ?\d{1,2}$/gi,
  // Menu codes: "#4", "No. 4", "A12.", "12)", "4 - ", "T56".
  /^(?:# ?|no\.? ?)[a-z]?\d{1,3}[a-z]?\b[.):]?/i,
  /^(?:[a-z]{1,3}[-. ]?)?\d{1,3}[a-z]? ?(?:[.):](?!\d)| [-–] )/i,
  /^(?!A1 |V8 )[A-Z]{1,2}-?\d{1,3}[a-zA-Z]? |^0\d{1,2} |^[A-Z][.)] /,
  // Bracketed notes that hold a number, a size or a dietary mark.
  /[([][^()[\]]*\d[^()[\]]*[)\]]/g,
  createPattern(
    String.raw`[([](?:(?:${SIZE}|[sml]|v|ve|vg|gf|df|nf|n|vegan|vegetarian|(?:gluten|dairy|nut)[ -]free|halal|kosher|keto|spicy|mild|hot|new|popular|half|full|whole|each|cup|bowl|lunch|dinner)[ ,/.!]*){1,4}[)\]]`,
  ),
  createPattern(String.raw`(?:^|${SEPARATOR})${MEASURE}(?: of\b)?`),
  createPattern(String.raw`^${SEPARATOR}*${SIZE}\.?(?: size)?(?: of)?${SEPARATOR}(?!rare|plates?\b)`),
  createPattern(String.raw`${SEPARATOR}${SIZE}\.?(?: size)?${SEPARATOR}*$`),
  /(?:[ ,/]+(?:GF|VG|DF|V))+$|^(?:GF|NEW!|New!) /,
  LEADING_COUNT_PATTERN,
  createPattern(String.raw`^(?:${SEPARATOR}|\.)+|(?:${SEPARATOR}|[.…])+$`),
];

const ACRONYMS = new Set(['bbq', 'blt', 'blta', 'ny', 'nyc', 'pb', 'pbj', 'xo', 'kfc', 'og']);
const MINOR_WORDS = new Set('a al alla and con de del e en in la of on or the w with y'.split(' '));

function convertToTitleCase(name: string): string {
  return name.toLowerCase().replace(/\p{L}[\p{L}\p{M}'’]*/gu, (word, offset: number) => {
    if (ACRONYMS.has(word)) return word.toUpperCase();
    return offset > 0 && MINOR_WORDS.has(word) ? word : capitalizeFirstLetter(word);
  });
}

/** Reduces a printed menu name to the dish: "A12. PAD THAI (Large)" becomes "Pad Thai". */
export function cleanDishName(printedName: string): string {
  const name = REMOVAL_PATTERNS.reduce(
    (currentName, pattern) => {
      const shortenedName = collapseWhitespace(currentName.replace(pattern, ' '));
      return /\p{L}{2}/u.test(shortenedName) ? shortenedName : currentName;
    },
    collapseWhitespace(printedName).slice(0, MAX_PRINTED_NAME_LENGTH),
  ).replace(/ (?=[,)]|['’]s\b)/g, '');
  return /\p{Ll}/u.test(name.replace(/\b(?:w\/|with|and|or)/g, '')) ? name : convertToTitleCase(name);
}
