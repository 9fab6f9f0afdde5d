import * as fc from 'fast-check';
import { readOrder } from '@/lib/import/readOrder';
import { CACHE_PATH, listFilePaths, SHARE_PATH, writeFile } from './support/fileSystemModule';
import { bridgeModules, createPermission, expoModules } from './support/nativeModules';
import { createRecognitionResult, ORDER_BLOCKS, PNG_BYTES } from './support/orderScreenshot';
import { createTestServices } from './support/testServices';

const services = createTestServices();
const { recognize } = bridgeModules.TextRecognition;
const EXPECTED_ORDER = { items: [{ name: 'Pad Thai', lineTotalCents: 18_40 }], totalCents: 24_10 };

function readImageFile(path = `${CACHE_PATH}/order.png`, bytes = PNG_BYTES) {
  writeFile(path, bytes);
  return readOrder(services, { type: 'image', uri: `file://${path}` });
}

describe('ML Kit', () => {
  test('the order is the same for every block order', () =>
    fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(ORDER_BLOCKS, { minLength: ORDER_BLOCKS.length }),
        async (blocks) => {
          recognize.mockResolvedValueOnce(createRecognitionResult(blocks));
          expect(await readImageFile()).toMatchObject({ ...EXPECTED_ORDER, restaurant: 'Thai Basil' });
          expect(recognize).toHaveBeenLastCalledWith(`file://${CACHE_PATH}/order.png`, 'Latin');
        },
      ),
      { seed: 1, numRuns: 20 },
    ));

  test('recognizeText returns each line of a block and omits a line without a frame', async () => {
    const lines = ORDER_BLOCKS.flatMap((block) => block.lines);
    recognize.mockResolvedValueOnce(
      createRecognitionResult([{ text: '', lines: [{ text: '$99.00' }, ...lines] }]),
    );
    expect(await services.textRecognizer.recognizeText('file:///order.png')).toEqual(
      lines.map(({ text, frame }) => ({ text, frame })),
    );
  });

  test('a result without blocks has no items and no total', async () => {
    recognize.mockResolvedValueOnce(createRecognitionResult([]));
    expect(await readImageFile()).toMatchObject({ items: [], totalCents: null });
  });

  test('a rejection is corruptImage, and the copy is deleted', async () => {
    recognize.mockRejectedValueOnce(new Error('Text recognition failed'));
    expect(await readImageFile()).toBe('corruptImage');
    expect(listFilePaths()).toEqual([]);
  });

  test.each([
    ['an empty file', Buffer.alloc(0), 'notAnImage'],
    ['a PDF file', Buffer.from('%PDF-1.7 receipt'), 'notAnImage'],
    ['a file over 25 MB', Buffer.alloc(26 * 1024 * 1024), 'tooManyBytes'],
  ])('%s is deleted without reaching the native module', async (_, bytes, expectedFailure) => {
    expect(await readImageFile(undefined, bytes)).toBe(expectedFailure);
    expect(recognize).not.toHaveBeenCalled();
    expect(listFilePaths()).toEqual([]);
  });

  test('a missing file does not reach the native module', async () => {
    expect(await readOrder(services, { type: 'image', uri: `file://${CACHE_PATH}/missing.png` })).toBe(
      'corruptImage',
    );
    expect(recognize).not.toHaveBeenCalled();
  });
});

describe('photo picker', () => {
  const { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } = expoModules.ExponentImagePicker;

  test.each(['all', 'limited'])(
    'with %s access the picked image is read and its copy deleted',
    async (access) => {
      const path = `${CACHE_PATH}/ImagePicker/7B2E.png`;
      writeFile(path, PNG_BYTES);
      requestMediaLibraryPermissionsAsync.mockResolvedValueOnce(createPermission('granted', access));
      launchImageLibraryAsync.mockResolvedValueOnce({
        canceled: false,
        assets: [{ uri: `file://${path}`, width: 1170, height: 2532, fileName: null, assetId: null }],
      });
      expect(await readOrder(services, await services.photoPicker.pickImage())).toMatchObject(EXPECTED_ORDER);
      expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 });
      expect(listFilePaths()).toEqual([]);
    },
  );

  test('denied access returns denied without opening the picker', async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValueOnce(createPermission('denied', 'none'));
    expect(await services.photoPicker.pickImage()).toBe('denied');
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  test('closing the picker returns canceled', async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await services.photoPicker.pickImage()).toBe('canceled');
  });
});

describe('image deletion', () => {
  test('a pasted image is read and deleted', async () => {
    const uri = services.imageFiles.saveDataUri(`data:image/png;base64,${PNG_BYTES.toString('base64')}`);
    expect(await readOrder(services, { type: 'image', uri })).toMatchObject(EXPECTED_ORDER);
    expect(listFilePaths()).toEqual([]);
  });

  test.each([
    '/storage/emulated/0/Pictures/order.png',
    '/var/mobile/Media/DCIM/100APPLE/IMG_0001.PNG',
    `${CACHE_PATH}-other/order.png`,
  ])('the original %s is read and kept', async (path) => {
    expect(await readImageFile(path)).toMatchObject(EXPECTED_ORDER);
    expect(listFilePaths()).toEqual([path]);
  });

  test.each([
    { uri: `file://${SHARE_PATH}/../original.png` },
    { uri: `file://${SHARE_PATH}/%2E%2E/original.png` },
    { uri: `file://${SHARE_PATH}/copy.png`, fileName: 'screenshot_/../../original.png' },
    { uri: `file://${SHARE_PATH}/100%.png` },
    { uri: 'content://media/external/images/media/42' },
  ])('deleteCopies keeps a file outside the app directories for %j', (image) => {
    const originalPath = SHARE_PATH.replace(/[^/]+$/, 'original.png');
    writeFile(originalPath, PNG_BYTES);
    services.imageFiles.deleteCopies({ type: 'image', ...image });
    expect(listFilePaths()).toEqual([originalPath]);
  });

  test('deleteStaleCopies deletes old images and keeps recent images, assets and other files', () => {
    const stalePaths = [
      `${SHARE_PATH}/screenshot_1.png`,
      `${CACHE_PATH}/50% off #2.JPG`,
      `${CACHE_PATH}/ImagePicker/7B2E.heic`,
    ];
    const otherPaths = ['ExponentAsset-1f.png', 'settings.json', 'image-cache/1.png'].map(
      (name) => `${CACHE_PATH}/${name}`,
    );
    const recentPath = `${SHARE_PATH}/pending-share.png`;
    for (const path of [...stalePaths, ...otherPaths]) writeFile(path, PNG_BYTES, Date.now() - 6 * 60_000);
    writeFile(recentPath, PNG_BYTES, Date.now() - 4 * 60_000);
    services.imageFiles.deleteStaleCopies();
    expect(listFilePaths()).toEqual([...otherPaths, recentPath].sort());
  });

  test('deleteStaleCopies continues after a directory that cannot be listed', () => {
    writeFile(`${SHARE_PATH}/screenshot_1.png`, PNG_BYTES, 0);
    services.imageFiles.deleteStaleCopies();
    expect(listFilePaths()).toEqual([]);
  });
});
