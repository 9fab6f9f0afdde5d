import type { Scheduler } from 'tesseract.js';
import type { TextLine } from '@/domain/order/types';
import type { RgbaImage } from './grayImage';
import { createLineScheduler, recognizeScreenshot } from './tesseractRecognizer';

const MAX_WORKER_COUNT = 3;
const ASSET_PATHS = {
  workerPath: '/tesseract/worker.min.js',
  corePath: '/tesseract',
  langPath: '/tesseract',
};

async function decodeImage(imageUri: string): Promise<RgbaImage> {
  const image = new Image();
  image.src = imageUri;
  await image.decode();
  const { naturalWidth: width, naturalHeight: height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a 2D canvas context of ${width}×${height} pixels`);
  context.drawImage(image, 0, 0);
  return context.getImageData(0, 0, width, height);
}

/** Offline text recognition for the web build. `preload` starts the workers before the first image. */
export function createBrowserTextRecognizer(): {
  recognizeText(imageUri: string): Promise<TextLine[]>;
  preload(): void;
} {
  let schedulerPromise: Promise<Scheduler> | undefined;
  function getScheduler(): Promise<Scheduler> {
    if (!schedulerPromise) {
      schedulerPromise = createLineScheduler(
        Math.min(MAX_WORKER_COUNT, navigator.hardwareConcurrency),
        ASSET_PATHS,
      );
      // After a failed start, the next call starts again.
      schedulerPromise.catch(() => (schedulerPromise = undefined));
    }
    return schedulerPromise;
  }
  return {
    async recognizeText(imageUri) {
      const [scheduler, screenshot] = await Promise.all([getScheduler(), decodeImage(imageUri)]);
      return recognizeScreenshot(scheduler, screenshot);
    },
    preload: () => void getScheduler(),
  };
}
