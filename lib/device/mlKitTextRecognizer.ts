import TextRecognition from '@react-native-ml-kit/text-recognition';
import type { TextRecognizer } from '../services';

export const mlKitTextRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    const { blocks } = await TextRecognition.recognize(imageUri);
    // Android omits `frame` when ML Kit has none, and such a line cannot be assigned to a row.
    return blocks
      .flatMap((block) => block.lines)
      .flatMap(({ text, frame }) => (frame ? [{ text, frame }] : []));
  },
};
