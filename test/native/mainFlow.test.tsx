import { act, fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '@/components/shared/FloatingTabBar';
import { Linking, Platform } from 'react-native';
import { createFixedRecipeResponse } from '@/test/support/fixedRecipe';
import { listFilePaths } from './support/fileSystemModule';
import { bridgeModules, createPermission, expoModules } from './support/nativeModules';
import {
  advanceTime,
  pressControl,
  pressHardwareBack,
  queryHeading,
  renderApp,
  storeReturningUser,
} from './support/renderApp';
import { createRecognitionResult } from './support/orderScreenshot';
import { createImagePayload, deliverWarmShare, storeLaunchShare } from './support/shareIntentModule';
import { storedValues } from './support/storageModules';

test('a cold-start share is kept through Onboarding and becomes a recipe and a saving', async () => {
  const handleRecipeRequest = jest.fn(createFixedRecipeResponse);
  storeLaunchShare(createImagePayload());
  await renderApp({ '/recipes': handleRecipeRequest });
  expect(expoModules.ExpoSplashScreen.hide).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Your order will open right after this')).toBeVisible();
  expect(listFilePaths()).toEqual([]);

  await pressControl('Continue');
  await pressControl('Continue');
  fireEvent.changeText(screen.getByLabelText('ZIP code'), '43215');
  await pressControl('Start saving');
  expect(screen.getByRole('radio', { name: /Pad Thai/ })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Total: $24.10. Edit' })).toBeVisible();

  await pressControl('Get my recipe');
  expect(handleRecipeRequest.mock.calls).toEqual([
    [{ dishName: 'Pad Thai', cookingStyle: 'easy', servings: 2, zip: '43215' }],
  ]);
  expect(screen.getByTestId('home-cost')).toHaveTextContent('$8.00');

  await pressControl('Mark cooked');
  expect(queryHeading('You saved $16.10')).toBeVisible();
  expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(expoModules.ExpoHaptics.notificationAsync.mock.calls).toEqual([['success']]);

  await pressControl('Done');
  await pressControl('Back');
  await advanceTime(1000);
  expect(screen.getByTestId('total-saved')).toHaveTextContent('$16.10');
  expect(screen.getByText('1 free recipe left')).toBeVisible();

  await pressControl('Progress', TAB_ROLE);
  expect(screen.getByTestId('selected-month')).toHaveTextContent('This month$16.10');
  await pressControl('History', TAB_ROLE);
  expect(screen.getByTestId('history-row')).toHaveTextContent(/Pad Thai.*Cooked once/);
  await pressControl('Settings', TAB_ROLE);
  expect(screen.getByText('Free plan')).toBeVisible();
  expect([...storedValues.values()].join()).not.toMatch(/file:|\.png/);
});

test('a warm share closes the open sheet and opens Import Review once', async () => {
  storeReturningUser();
  await renderApp();
  await pressControl('Add a dish');
  const payload = createImagePayload();
  for (let deliveryIndex = 0; deliveryIndex < 2; deliveryIndex += 1) {
    await act(async () => deliverWarmShare(payload));
    await advanceTime();
  }
  expect(screen.getByRole('radio', { name: /Pad Thai/ })).toBeChecked();
  expect(bridgeModules.TextRecognition.recognize).toHaveBeenCalledTimes(1);

  await pressControl('Back');
  expect(screen.getByTestId('total-saved')).toBeVisible();
  expect(queryHeading('Add a dish')).toBeNull();
});

test('the reading and generating animations show until their requests finish', async () => {
  const resolveAfterDelay = (value) => new Promise((resolve) => setTimeout(resolve, 2000, value));
  bridgeModules.TextRecognition.recognize.mockImplementationOnce(() =>
    resolveAfterDelay(createRecognitionResult()),
  );
  storeReturningUser();
  storeLaunchShare(createImagePayload());
  await renderApp({ '/recipes': (request) => resolveAfterDelay(createFixedRecipeResponse(request)) });
  expect(queryHeading('Reading your order')).toBeVisible();
  await advanceTime(2000);
  await pressControl('Get my recipe');
  await pressControl('Generate again');
  expect(queryHeading('Cooking up your recipe')).toBeVisible();
  await advanceTime(2000);
  expect(screen.getByTestId('saving')).toHaveTextContent('$16.10');
});

test('denied photo access shows a sheet that opens the system settings', async () => {
  expoModules.ExponentImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce(
    createPermission('denied', 'none'),
  );
  storeReturningUser();
  await renderApp();
  await pressControl('Photo library');
  await pressControl('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a purchase reports that memberships are unavailable', async () => {
  storeReturningUser();
  await renderApp();
  await pressControl('2 free recipes left');
  await pressControl('Start annual membership');
  expect(screen.getByText("Memberships aren't available in this version yet.")).toBeVisible();
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet first and then its screen', async () => {
    storeReturningUser();
    await renderApp();
    await pressControl(/Pad Thai/);
    await pressControl('Recipe options');
    expect(screen.getByText('Delete recipe')).toBeVisible();
    await pressHardwareBack();
    expect(screen.queryByText('Delete recipe')).toBeNull();
    expect(screen.getByTestId('home-cost')).toBeVisible();
    await pressHardwareBack();
    expect(screen.getByTestId('total-saved')).toBeVisible();
  });

  test('the back button asks before it discards a correction', async () => {
    storeReturningUser();
    storeLaunchShare(createImagePayload());
    await renderApp();
    await pressControl('Total: $24.10. Edit');
    fireEvent.changeText(screen.getByLabelText('Amount'), '25.10');
    await pressControl('Save');
    await pressHardwareBack();
    expect(queryHeading('Discard your changes?')).toBeVisible();
    await pressHardwareBack();
    expect(screen.getByRole('button', { name: 'Total: $25.10. Edit' })).toBeVisible();
  });

  test('the back button returns to the previous Onboarding step', async () => {
    await renderApp();
    await pressControl('Continue');
    await pressControl('Continue');
    await pressHardwareBack();
    expect(queryHeading('How many do you cook for?')).toBeVisible();
    await pressHardwareBack();
    expect(queryHeading('How do you like to cook?')).toBeVisible();
  });
}
