import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { SHARE_PATH, writeFile } from './fileSystemModule';
import { PNG_BYTES } from './orderScreenshot';
import { openAppLink, setAppState } from './systemEvents';

/** The behavior and payloads of ExpoShareIntentModule.swift and ExpoShareIntentModule.kt. */
export const shareIntentModule = Object.assign(new globalThis.expo.NativeModule(), {
  storedPayload: null,
  async getShareIntent() {
    const value = shareIntentModule.storedPayload;
    // Android consumes the launch intent. iOS keeps the payload until `clearShareIntent`.
    if (Platform.OS === 'android') shareIntentModule.storedPayload = null;
    await Promise.resolve();
    if (value) shareIntentModule.emit('onChange', { value });
  },
  clearShareIntent(key) {
    if (key === 'cookbackShareKey') shareIntentModule.storedPayload = null;
  },
});

/** Writes the copies that the library makes of a shared screenshot, and returns its payload. */
export function createImagePayload({ bytes = PNG_BYTES, androidFileName = 'Screenshot_1.png' } = {}) {
  const mimeType = 'image/png';
  if (Platform.OS === 'android') {
    const filePath = `${SHARE_PATH}/${androidFileName}`;
    writeFile(filePath, bytes);
    const contentUri = 'content://media/external/images/media/42';
    const file = {
      contentUri,
      filePath,
      fileName: androidFileName,
      fileSize: String(bytes.length),
      mimeType,
    };
    // The Kotlin module puts the pair `"type" to "file"` inside the array.
    return { files: [file, ['type', 'file']] };
  }
  const [fileName, copyName] = [`screenshot_${randomUUID()}.png`, `${randomUUID()}.png`];
  for (const name of [fileName, copyName]) writeFile(`${SHARE_PATH}/${name}`, bytes);
  const path = `file:///private${SHARE_PATH}/${copyName}`;
  return JSON.stringify({
    files: [{ path, fileName, fileSize: bytes.length, mimeType, type: 0 }],
    type: 'media',
  });
}

export const createTextPayload = (text) =>
  Platform.OS === 'ios'
    ? JSON.stringify({ text, type: 'text' })
    : { text, type: 'text', meta: { title: null } };

/** Stores `payload` as the system does before it launches the app. */
export function storeLaunchShare(payload) {
  shareIntentModule.storedPayload = payload;
  if (Platform.OS === 'ios')
    openAppLink(`cookback://dataUrl=cookbackShareKey?nonce=${randomUUID()}#${JSON.parse(payload).type}`);
}

/** Delivers `payload` to an app that is running in the background. */
export function deliverWarmShare(payload) {
  setAppState('background');
  if (Platform.OS === 'ios') storeLaunchShare(payload);
  else shareIntentModule.emit('onChange', { value: payload });
  setAppState('active');
}
