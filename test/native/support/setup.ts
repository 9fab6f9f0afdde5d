import { format } from 'node:util';
import { installNativeModules, resetNativeModules } from './nativeModules';

// Hermes implements only Collator, DateTimeFormat and NumberFormat.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'])
  delete Intl[name];

// React Native loads its components lazily, so with a cold cache the first test also transforms them.
jest.setTimeout(120_000);
installNativeModules();

// NativeWind reports a remounted component through console.log.
const consoleMessages = [];
for (const level of ['error', 'warn', 'log'])
  jest.spyOn(console, level).mockImplementation((...values) => consoleMessages.push(format(...values)));

beforeEach(() => {
  jest.clearAllMocks();
  resetNativeModules();
});

afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
