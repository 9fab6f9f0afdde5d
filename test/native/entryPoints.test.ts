// Importing expo registers a placeholder component.
import 'expo';
import { AppRegistry } from 'react-native';

jest.mock('@/global.css', () => ({}));
jest.mock('@/dev/preview/preview.css', () => ({}));

test.each(['@/index', '@/dev/index'])('%s registers the app without browser globals', (entryPoint) => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.cookback.test';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual(entryPoint);
  expect(registerComponent.mock.calls).toEqual([['main', expect.any(Function)]]);
});
