import { availableParallelism } from 'node:os';
import { dirname } from 'node:path';
import sharp from 'sharp';
import type { Scheduler } from 'tesseract.js';
import type { TextLine } from '@/domain/order/types';
import { createLineScheduler, recognizeScreenshot } from './tesseractRecognizer';

const MAX_WORKER_COUNT = 2;
const MAX_PIXEL_COUNT = 50_000_000;

/** The browser's recognizer for image files. `terminate` stops its worker threads. */
export function createNodeTextRecognizer(): {
  recognizeText(imagePath: string): Promise<TextLine[]>;
  terminate(): Promise<void>;
} {
  let schedulerPromise: Promise<Scheduler> | undefined;
  return {
    async recognizeText(imagePath) {
      const { data, info } = await sharp(imagePath, { autoOrient: true, limitInputPixels: MAX_PIXEL_COUNT })
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
      schedulerPromise ??= createLineScheduler(Math.min(MAX_WORKER_COUNT, availableParallelism()), {
        langPath: dirname(require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz')),
      });
      return recognizeScreenshot(await schedulerPromise, { data, width: info.width, height: info.height });
    },
    async terminate() {
      await (await schedulerPromise)?.terminate();
    },
  };
}
