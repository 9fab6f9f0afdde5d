import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { readOrder } from '@/lib/import/readOrder';
import { listFilePaths } from './support/fileSystemModule';
import { bridgeModules } from './support/nativeModules';
import {
  createImagePayload,
  createTextPayload,
  deliverWarmShare,
  shareIntentModule,
  storeLaunchShare,
} from './support/shareIntentModule';
import { openAppLink, setAppState } from './support/systemEvents';
import { createTestServices } from './support/testServices';

const services = createTestServices();

/** Mounts the receiver, runs each action in turn and returns the delivered contents. */
async function collectShares(...actions) {
  const contents = [];
  render(<services.ShareReceiver onShare={(content) => contents.push(content)} />);
  for (const runAction of [() => {}, ...actions]) await act(async () => runAction());
  return contents;
}

test('a cold-start share is delivered once, also after a return to the foreground', async () => {
  storeLaunchShare(createImagePayload());
  const contents = await collectShares(
    () => setAppState('background'),
    () => setAppState('active'),
  );
  expect(contents).toMatchObject([{ type: 'image' }]);
  expect(listFilePaths()).toHaveLength(Platform.OS === 'ios' ? 2 : 1);
  expect(await readOrder(services, contents[0])).toMatchObject({ totalCents: 24_10 });
  expect(listFilePaths()).toEqual([]);
});

test('every copy of a shared image is deleted after recognition fails', async () => {
  bridgeModules.TextRecognition.recognize.mockRejectedValueOnce(new Error('Text recognition failed'));
  const [content] = await collectShares(() => deliverWarmShare(createImagePayload()));
  expect(await readOrder(services, content)).toBe('corruptImage');
  expect(listFilePaths()).toEqual([]);
});

test('consecutive warm shares of an image and of text are delivered in order', async () => {
  const text = 'Pad Thai $18.40\nTotal $24.10\nhttps://example.com/orders/1';
  const [firstContent, ...laterContents] = await collectShares(
    () => deliverWarmShare(createImagePayload()),
    () => deliverWarmShare(createTextPayload(text)),
  );
  expect(firstContent.type).toBe('image');
  // On iOS, the link and the return to the foreground each read the payload. `startImport` ignores the repeat.
  expect(laterContents).toEqual(Array(Platform.OS === 'ios' ? 2 : 1).fill({ type: 'text', text }));
});

test('a normal launch and a sign-in link deliver nothing', async () => {
  expect(await collectShares(() => openAppLink('cookback://store-callback?code=1'))).toEqual([]);
});

test('a native error is unreadable, and the next share is delivered', async () => {
  expect(
    await collectShares(
      () => shareIntentModule.emit('onError', { value: 'empty uri for file sharing' }),
      () => deliverWarmShare(createTextPayload('Pad Thai')),
    ),
  ).toEqual([{ type: 'unreadable' }, { type: 'text', text: 'Pad Thai' }]);
});

test.each([
  ['no text', { text: null, type: 'text' }],
  ['no file', { files: [], type: 'media' }],
  ['a null mimeType', { files: [{ path: 'file:///order.png', mimeType: null }], type: 'media' }],
])('a payload with %s is unreadable', async (_, value) => {
  const payload = Platform.OS === 'ios' ? JSON.stringify(value) : value;
  expect(await collectShares(() => deliverWarmShare(payload))).toEqual([{ type: 'unreadable' }]);
});

if (Platform.OS === 'android') {
  test.each(['Screenshot 1 (Uber Eats).png', 'order #12?.png', '50% off.png', 'a%20b.png', '주문 [1].png'])(
    'the unescaped file name "%s" is read and deleted',
    async (androidFileName) => {
      const [content] = await collectShares(() => deliverWarmShare(createImagePayload({ androidFileName })));
      expect(await readOrder(services, content)).toMatchObject({ totalCents: 24_10 });
      expect(listFilePaths()).toEqual([]);
    },
  );

  test('a file that the library did not copy keeps its content URI', async () => {
    const contentUri = 'content://com.example.files/order%201.png';
    const payload = { files: [{ contentUri, filePath: null, mimeType: 'image/png' }] };
    expect(await collectShares(() => deliverWarmShare(payload))).toMatchObject([{ uri: contentUri }]);
  });
} else {
  test.each([
    ['/var/mobile/Media/DCIM/IMG 1.PNG', 'file:///var/mobile/Media/DCIM/IMG%201.PNG'],
    ['file:///private/var/mobile/IMG%201.PNG', 'file:///private/var/mobile/IMG%201.PNG'],
  ])('the path %s becomes %s', async (path, expectedUri) => {
    const payload = JSON.stringify({ files: [{ path, mimeType: 'image/png' }], type: 'media' });
    expect(await collectShares(() => deliverWarmShare(payload))).toMatchObject([{ uri: expectedUri }]);
  });
}
