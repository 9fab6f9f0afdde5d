import './nativeStylesheet';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { App } from '@/app/App';
import { createProfile } from '@/domain/profile';
import { createKey, STORAGE_VERSION } from '@/lib/storage/format';
import { useHydrationStore } from '@/stores/hydrationStore';
import { useImportStore } from '@/stores/importStore';
import { useSheetStore } from '@/stores/sheetStore';
import { useToastStore } from '@/stores/toastStore';
import { createFixedRecipeResponse, createFixedSavedRecipe } from '@/test/support/fixedRecipe';
import { storedValues } from './storageModules';
import { createTestServices } from './testServices';

beforeEach(() => {
  jest.useFakeTimers();
  for (const store of [useHydrationStore, useImportStore, useSheetStore, useToastStore])
    store.setState(store.getInitialState());
});

/** Runs pending promises and the timers of transitions. */
export const advanceTime = (durationMs = 300) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Stores a finished Onboarding and one saved Pad Thai. */
export function storeReturningUser() {
  const profile = createProfile({ cookingStyle: 'easy', defaultServings: 2, zip: '43215' }, new Date());
  const saved = createFixedSavedRecipe();
  storedValues.set(createKey('version'), String(STORAGE_VERSION));
  storedValues.set(createKey('profile'), JSON.stringify(profile));
  storedValues.set(createKey('recipe', saved.recipe.id), JSON.stringify(saved));
}

export async function renderApp(handlersByRoute = {}) {
  render(
    <App services={createTestServices({ '/recipes': createFixedRecipeResponse, ...handlersByRoute })} />,
  );
  await advanceTime();
}

export async function pressControl(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

export const queryHeading = (name) => screen.queryByRole('heading', { name });
