/** Recognizers report no font size, so it is estimated from a frame and typical sans-serif glyph metrics. */
import { calculateMedian } from '../../statistics';
import { getBottom } from '../geometry';
import type { TextLine } from '../types';

const ADVANCE_GROUPS: readonly (readonly [string, number])[] = [
  ["iljI.,:;'!|·", 0.25],
  [' ', 0.26],
  ['frt()[]/-"*•', 0.36],
  ['1', 0.47],
  ['ckszxvyJ', 0.52],
  ['EFLSTZP023456789$£€#', 0.6],
  ['ABCDKRUVXY&', 0.66],
  ['GHNOQ', 0.72],
  ['w%', 0.78],
  ['mMW@', 0.89],
];
const ADVANCES = new Map(
  ADVANCE_GROUPS.flatMap(([characters, advance]) =>
    characters.split('').map((character) => [character, advance]),
  ),
);
const DEFAULT_ADVANCE = 0.57;

/** Returns the width of `text` in em. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (let index = 0; index < text.length; index++)
    width += ADVANCES.get(text.charAt(index)) ?? DEFAULT_ADVANCE;
  return width;
}

/** Returns how far `text` extends above and below its baseline, in em. */
export function estimateTextExtent(text: string): { ascent: number; descent: number } {
  const ascent = /[$(]/.test(text) ? 0.79 : /[^acegmnopqrsuvwxyz .,:+-]/.test(text) ? 0.74 : 0.55;
  const descent = /[gjpqy|]/.test(text) ? 0.21 : /[()[\]@]/.test(text) ? 0.17 : /[$,/Q]/.test(text) ? 0.1 : 0;
  return { ascent, descent };
}

export interface FontMetrics {
  /** The geometric mean of the two estimates below. */
  size: number;
  /** Larger for bold text, which is wider. */
  sizeFromWidth: number;
  sizeFromHeight: number;
  baseline: number;
}

export function estimateFontMetrics({ text, frame }: TextLine): FontMetrics {
  const { ascent, descent } = estimateTextExtent(text);
  const sizeFromHeight = frame.height / (ascent + descent);
  // A frame that spans a wide gap, or holds one narrow glyph, says little about the font.
  const sizeFromWidth = Math.max(
    0.6 * sizeFromHeight,
    Math.min(1.4 * sizeFromHeight, frame.width / estimateTextWidth(text)),
  );
  return {
    size: Math.sqrt(sizeFromWidth * sizeFromHeight),
    sizeFromWidth,
    sizeFromHeight,
    baseline: getBottom(frame) - descent * sizeFromHeight,
  };
}

/** Gives a part of `line` its own frame. The part can be shorter than the line, which may have a "(" or a "$". */
export function createLineSegment(line: TextLine, text: string, left: number, pixelsPerEm: number): TextLine {
  const { baseline, sizeFromHeight } = estimateFontMetrics(line);
  const { ascent, descent } = estimateTextExtent(text);
  const [top, height] = [baseline - ascent * sizeFromHeight, (ascent + descent) * sizeFromHeight];
  return { text, frame: { left, top, width: pixelsPerEm * estimateTextWidth(text), height } };
}

/** Returns the characters from `startIndex` to `endIndex` with their estimated frame. */
export function sliceLine(line: TextLine, startIndex: number, endIndex = line.text.length): TextLine {
  const { text, frame } = line;
  const pixelsPerEm = frame.width / estimateTextWidth(text);
  const slicedText = text.slice(startIndex, endIndex);
  const left = frame.left + pixelsPerEm * estimateTextWidth(text.slice(0, startIndex));
  return createLineSegment(line, slicedText, left, pixelsPerEm);
}

const LINE_BOX_EXTENT = { ascent: 0.79, descent: 0.21 };

/** Returns the extent of a frame that lies between the ink of `text` (0) and its font's line box (1). */
function interpolateExtent(text: string, looseness: number) {
  const ink = estimateTextExtent(text);
  const ascent = ink.ascent + looseness * (LINE_BOX_EXTENT.ascent - ink.ascent);
  return { ink, ascent, height: ascent + ink.descent + looseness * (LINE_BOX_EXTENT.descent - ink.descent) };
}

/**
 * Recognizers differ in how closely a frame follows the ink. Finds the looseness and padding under which
 * heights agree best with widths, and returns the lines with the frames of their ink.
 */
export function tightenFrames(lines: readonly TextLine[]): TextLine[] {
  const samples = lines.filter(({ text }) => text.length > 4 && !/ [$£€₹]/.test(text));
  const widthSizes = samples.map(({ text, frame }) => frame.width / estimateTextWidth(text));
  const { looseness, padding } = [0, 0.5, 1]
    .map((looseness) => {
      const ratios = samples.map(
        ({ text, frame }, index) =>
          frame.height / interpolateExtent(text, looseness).height / (widthSizes[index] ?? 1),
      );
      const padding = calculateMedian(ratios) || 1;
      const deviation = ratios.reduce(
        (sum, ratio) => sum + Math.min(0.3, Math.abs(Math.log(ratio / padding))),
        0,
      );
      return { looseness, padding, deviation };
    })
    .reduce((best, fit) => (fit.deviation < best.deviation - 1e-6 ? fit : best));

  return lines.map(({ text, frame }) => {
    const { ink, ascent, height } = interpolateExtent(text, looseness);
    const fontSize = frame.height / height / Math.max(1, Math.min(1.6, padding));
    const baseline = frame.top + (frame.height - height * fontSize) / 2 + ascent * fontSize;
    return {
      text,
      frame: {
        ...frame,
        top: baseline - ink.ascent * fontSize,
        height: (ink.ascent + ink.descent) * fontSize,
      },
    };
  });
}
