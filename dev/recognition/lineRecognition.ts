import type { ImageLike, Scheduler } from 'tesseract.js';
import type { TextLine } from '@/domain/order/types';
import {
  addLetterSpacing,
  encodePgm,
  repeatImage,
  scaleImage,
  thinStrokes,
  type GrayImage,
} from './grayImage';
import type { LineImage } from './lineImage';

const MARGIN = { x: 10, y: 10 };
const AMOUNT_LETTER_SPACING = 5;
const RELIABLE_AMOUNT_CONFIDENCE = 93;
const RELIABLE_TEXT_CONFIDENCE = 85;
const MIN_CONFIDENCE = 35;
const MIN_EDGE_WORD_CONFIDENCE = 45;
const AMOUNT_LIKE_PATTERN = /^[-+]?[$£€§]\S{1,8}$/;
const WELL_FORMED_AMOUNT_PATTERN = /^[-+]?[$£€][\d,]+\.\d\d$/;

interface Reading {
  text: string;
  confidence: number;
}

async function readImage(scheduler: Scheduler, image: GrayImage): Promise<Reading> {
  // tesseract.js accepts encoded bytes on both platforms, but its types name only Node's Buffer.
  const { data } = await scheduler.addJob('recognize', encodePgm(image) as ImageLike, {}, { blocks: true });
  const words = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words);
  // An icon or another script at either end of a line is read as a short word with low confidence.
  const hasReliableWord = words.some((word) => word.confidence >= RELIABLE_TEXT_CONFIDENCE);
  const isDebris = ({ text, confidence }: Reading, index: number) =>
    hasReliableWord &&
    (index === 0 || index === words.length - 1) &&
    /^\D{1,3}$/.test(text) &&
    !/^(?:[xX]|Mc|\W+|[A-Z][aeiou][a-jl-z])$/.test(text) &&
    confidence < MIN_EDGE_WORD_CONFIDENCE;
  const textWords = words.filter((word, index) => !isDebris(word, index));
  return {
    text: textWords
      .map((word) => word.text)
      .join(' ')
      .trim(),
    confidence: textWords.reduce((mean, word) => mean + word.confidence / textWords.length, 0),
  };
}

/** Interface fonts are narrower than the model's training fonts, so `stretch` widens them. */
function scaleLine({ image, frame }: LineImage, textHeight: number, stretch: number): GrayImage {
  const scale = textHeight / frame.height;
  return scaleImage(image, { x: scale * stretch, y: scale }, MARGIN);
}

/** The model reads an isolated "4" as "a" or as nothing, but reads "444" reliably. */
async function readIsolatedDigit(scheduler: Scheduler, line: LineImage): Promise<string | undefined> {
  const { text } = await readImage(
    scheduler,
    scaleLine({ ...line, image: repeatImage(line.image, 3) }, 30, 1.2),
  );
  return /^(\d) ?\1 ?\1?$/.exec(text)?.[1];
}

async function readText(scheduler: Scheduler, line: LineImage): Promise<string> {
  const digit = line.frame.width < 0.9 * line.frame.height && (await readIsolatedDigit(scheduler, line));
  if (digit) return digit;

  const image = scaleLine(line, 30, 1.2);
  const readings = [await readImage(scheduler, image)];
  const { text, confidence } = readings[0]!;
  if (AMOUNT_LIKE_PATTERN.test(text)) {
    if (confidence < RELIABLE_AMOUNT_CONFIDENCE || !WELL_FORMED_AMOUNT_PATTERN.test(text)) {
      const spacedReading = await readImage(
        scheduler,
        addLetterSpacing(thinStrokes(image), AMOUNT_LETTER_SPACING),
      );
      readings.push({ ...spacedReading, text: spacedReading.text.replace(/ /g, '') });
    }
  } else if (confidence < RELIABLE_TEXT_CONFIDENCE) {
    readings.push(await readImage(scheduler, thinStrokes(scaleLine(line, 36, 1))));
  }
  const scoreReading = (reading: Reading) =>
    reading.confidence + (WELL_FORMED_AMOUNT_PATTERN.test(reading.text) ? 100 + 10 * reading.text.length : 0);
  const bestReading = readings.reduce((best, reading) =>
    scoreReading(reading) > scoreReading(best) ? reading : best,
  );
  return scoreReading(bestReading) >= MIN_CONFIDENCE || /[$£€]\d/.test(bestReading.text)
    ? bestReading.text
    : '';
}

/** Reads one line, a second time with other scaling when the first reading is doubtful. Empty for non-text. */
export async function recognizeLine(scheduler: Scheduler, line: LineImage): Promise<TextLine[]> {
  const text = await readText(scheduler, line);
  return text ? [{ text, frame: line.frame }] : [];
}
