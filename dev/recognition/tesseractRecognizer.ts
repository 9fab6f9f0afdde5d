import type { Scheduler, WorkerOptions } from 'tesseract.js';
import type { TextLine } from '@/domain/order/types';
import { convertToGray, type RgbaImage } from './grayImage';
import { detectLineFrames } from './lineDetection';
import { extractLineImage } from './lineImage';
import { recognizeLine } from './lineRecognition';

/** Bounds the time spent on an image that is not a screenshot. */
const MAX_LINE_COUNT = 600;

/** Starts `workerCount` Tesseract workers that each read one line of text per job. */
export async function createLineScheduler(
  workerCount: number,
  assetPaths: Partial<WorkerOptions>,
): Promise<Scheduler> {
  // The import is dynamic so that a native dev client never evaluates tesseract.js.
  const { createScheduler, createWorker, OEM, PSM } = (await import('tesseract.js')).default;
  const scheduler = createScheduler();
  const startWorker = async () => {
    const worker = await createWorker('eng', OEM.LSTM_ONLY, { ...assetPaths, cacheMethod: 'none' });
    await worker.setParameters({
      tessedit_pageseg_mode: PSM.SINGLE_LINE,
      tessedit_do_invert: '0',
      user_defined_dpi: '300',
      debug_file: '/dev/null',
    });
    scheduler.addWorker(worker);
  };
  await Promise.all(Array.from({ length: workerCount }, startWorker));
  return scheduler;
}

/** Returns the text of a decoded screenshot in ML Kit's shape: one line per run of text, with its frame. */
export async function recognizeScreenshot(scheduler: Scheduler, screenshot: RgbaImage): Promise<TextLine[]> {
  const image = convertToGray(screenshot);
  const lineImages = detectLineFrames(image)
    .flatMap((frame) => extractLineImage(image, frame) ?? [])
    .slice(0, MAX_LINE_COUNT);
  return (await Promise.all(lineImages.map((lineImage) => recognizeLine(scheduler, lineImage)))).flat();
}
