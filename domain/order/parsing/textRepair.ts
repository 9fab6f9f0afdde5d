import { collapseWhitespace } from '../../text';
import type { TextLine } from '../types';

/** Bounds the cost of every pattern that runs on a line. */
const MAX_LINE_LENGTH = 240;

/** Unifies digits, quotes, dashes and spaces, and removes dot leaders and invisible characters. */
export function normalizeLineText(text: string): string {
  const normalizedText = collapseWhitespace(
    text
      .replace(/[\u0000-\u0008\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
      .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
      .replace(/[‘’`´]/g, "'")
      .replace(/[“”″]/g, '"')
      .replace(/[‐-―−]/g, '-')
      .replace(/^([$£€₹][\d,.]{1,10}) ((?:sub)?total)$/i, '$2 $1')
      .replace(/(^|[ x×])[58](?=\$\d)/g, '$1')
      .replace(/^(\d)(?=[A-Z][a-z]{3})/, '$1 ')
      .replace(/^([12]x)(?=\d+ [A-Z])/, '$1 ')
      .replace(/(^| )[[|l1](?=tems?\b)/g, '$1I')
      .replace(/(?:[._·-] ?){4,}/g, (run: string, offset: number, line: string) =>
        /^\d{4}\b/.test(line.slice(offset + run.length, offset + run.length + 5)) ? '....' : ' ',
      ),
  );
  // The end of an overlong line is kept because the price is there.
  const boundedText =
    normalizedText.length > MAX_LINE_LENGTH
      ? `${normalizedText.slice(0, MAX_LINE_LENGTH - 20)} ${normalizedText.slice(-19)}`
      : normalizedText;
  return boundedText.normalize('NFC');
}

/** Normalizes each line's text, and drops the lines without text or without a usable frame. */
export function normalizeLines(lines: readonly TextLine[]): TextLine[] {
  return lines
    .filter(({ frame }) => Number.isFinite(frame.left + frame.top + frame.width + frame.height))
    .map(({ text, frame }) => ({ text: normalizeLineText(text), frame }))
    .filter(({ text, frame }) => text !== '' && frame.width > 0 && frame.height > 0);
}

/** Confusions between glyphs that look alike, where the neighboring characters leave one reading. */
const GLYPH_REPAIRS: readonly (readonly [RegExp, string])[] = [
  [/(\d ?)0z\b/g, '$1oz'],
  [/(\d ?)[I1|]b(s?)\b/g, '$1lb$2'],
  [/^([A-Z])O(\d)\b/, '$10$2'],
  [/^([A-Z])[lI](\d?\.) /, '$11$2 '],
  [/\bMc (?=[A-Z])/g, 'Mc'],
  [/ [lI]{3}$/, ' III'],
  [/ [lI]{2}$/, ' II'],
  [/ wi\//g, ' w/'],
  [/([a-z])0(?=[a-z])/g, '$1o'],
  [/([A-Za-z][a-z])[1|](?=[a-z])/g, '$1l'],
  [/([a-z]{2})\|/g, '$1l'],
  [/\b(Bow|Rol|Gril|Smal|Mea|Specia)[!\]I]/g, '$1l'],
  [/(^|[ /(])[l|[](?=(?:ce|ke|zak|stan|tal|nd|sl|mp|ri|dl)[a-z]*\b)/g, '$1I'],
  [/([a-z]{2}[a-tv-z])l(ced?|talian)\b/g, '$1 I$2'],
];

export const repairGlyphs = (name: string): string =>
  GLYPH_REPAIRS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), name);

/** Matches a list separator, including what a middle dot is misread as. */
export const SEPARATOR_PATTERN = /[,;](?: |$)| ?[·•] ?| [-+*|»«=®¢] /;

/** Matches what a bullet or an icon before a text is read as. */
export const LEADING_DEBRIS_PATTERN = /^(?:[^\p{L}\p{N}#$£€₹("\s]+ ?|[("#][^\d\s]?\)? |[eo] (?=[A-Z\d]))+/u;

/** Removes what a chevron or an icon after a text is read as, and a separator that led to its price. */
export const removeTrailingDebris = (text: string): string =>
  text.replace(/(?: (?:[^\p{L}\p{N}\s&)+]{1,3}|\([i?]?\)?))+$|[:>›]$/u, '');
