import { screen } from '@testing-library/react-native';
import { EntryButtonRow } from '@/components/entry/EntryButtonRow';
import { expoModules } from './support/nativeModules';
import { pressControl, queryHeading, renderApp, storeReturningUser } from './support/renderApp';
import { asyncStorageModule } from './support/storageModules';

jest.mock('@/components/entry/EntryButtonRow', () => ({ EntryButtonRow: jest.fn(() => null) }));

beforeEach(() => storeReturningUser());

test('a render error reaches the error boundary, and Try again restores Home', async () => {
  const renderError = new Error('EntryButtonRow failed');
  EntryButtonRow.mockImplementation(() => {
    throw renderError;
  });
  console.error.mockImplementationOnce(() => {});
  await renderApp();
  expect(console.error.mock.calls[0]).toContain(renderError);
  expect(queryHeading('Something went wrong')).toBeVisible();
  expect(expoModules.ExpoSplashScreen.hide).toHaveBeenCalled();

  EntryButtonRow.mockImplementation(() => null);
  await pressControl('Try again');
  expect(screen.getByRole('button', { name: /Pad Thai/ })).toBeVisible();
});

test('a failed storage read shows its screen and writes nothing, and Try again loads the data', async () => {
  asyncStorageModule.getAllKeys.mockImplementationOnce((callback) => callback({ message: 'Database Error' }));
  await renderApp();
  expect(queryHeading("Couldn't open your data")).toBeVisible();
  expect(expoModules.ExpoSplashScreen.hide).toHaveBeenCalled();
  expect(asyncStorageModule.multiSet).not.toHaveBeenCalled();

  await pressControl('Try again');
  expect(screen.getByRole('button', { name: /Pad Thai/ })).toBeVisible();
});

test('Mark cooked on a full disk shows a message and plays no haptic', async () => {
  await renderApp();
  await pressControl(/Pad Thai/);
  asyncStorageModule.multiSet.mockImplementationOnce((_, callback) =>
    callback([{ message: 'database or disk is full' }]),
  );
  await pressControl('Mark cooked');
  expect(screen.getByText(/Your phone may be out of space/)).toBeOnTheScreen();
  expect(expoModules.ExpoHaptics.notificationAsync).not.toHaveBeenCalled();
});
