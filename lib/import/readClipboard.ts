import * as Clipboard from 'expo-clipboard';
import type { ImageFiles, IncomingContent } from '../services';

/** Returns the clipboard's image, else its text, else null. */
export async function readClipboard(imageFiles: ImageFiles): Promise<IncomingContent | null> {
  const image = (await Clipboard.hasImageAsync()) ? await Clipboard.getImageAsync({ format: 'png' }) : null;
  if (image) return { type: 'image', uri: imageFiles.saveDataUri(image.data) };
  const text = await Clipboard.getStringAsync();
  return text.trim() ? { type: 'text', text } : null;
}
