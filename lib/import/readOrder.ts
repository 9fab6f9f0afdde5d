import { imageSize } from 'image-size';
import { parseOrder, parseOrderText } from '@/domain/order/parseOrder';
import type { ParsedOrder } from '@/domain/order/types';
import type { IncomingContent, IncomingImage, Services } from '../services';

export const IMPORT_LIMITS = { megabytes: 25, megapixels: 50, characters: 50_000 };
const SUPPORTED_IMAGE_TYPE_PATTERN = /^(png|jpg|webp|gif|bmp|hei[cfx]|mif1|avif)$/;

export type ReadFailure =
  'notAnImage' | 'corruptImage' | 'tooManyBytes' | 'tooManyPixels' | 'textTooLong' | 'shareFailed';
type ReadServices = Pick<Services, 'imageFiles' | 'textRecognizer'>;

/** Checks the header first: on iOS, ML Kit crashes on a file that is not an image. */
function checkImageHeader(bytes: Uint8Array): ReadFailure | null {
  try {
    const { width, height, type = '' } = imageSize(bytes);
    if (!SUPPORTED_IMAGE_TYPE_PATTERN.test(type)) return 'notAnImage';
    return width * height > IMPORT_LIMITS.megapixels * 1e6 ? 'tooManyPixels' : null;
  } catch {
    return 'notAnImage';
  }
}

async function readImage({ imageFiles, textRecognizer }: ReadServices, image: IncomingImage) {
  try {
    const file = await imageFiles.openImage(image.uri);
    if (file.size > IMPORT_LIMITS.megabytes * 1024 * 1024) return 'tooManyBytes';
    const failure = checkImageHeader(new Uint8Array(await file.arrayBuffer()));
    return failure ?? parseOrder(await textRecognizer.recognizeText(image.uri));
  } catch {
    return 'corruptImage';
  } finally {
    imageFiles.deleteCopies(image);
  }
}

/** Parses `content` on the device. The app's copies of an image are deleted whatever the result. */
export async function readOrder(
  services: ReadServices,
  content: IncomingContent,
): Promise<ParsedOrder | ReadFailure> {
  if (content.type === 'unreadable') return 'shareFailed';
  if (content.type === 'image') return readImage(services, content);
  return content.text.length > IMPORT_LIMITS.characters ? 'textTooLong' : parseOrderText(content.text);
}
