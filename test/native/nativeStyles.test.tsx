import { fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '@/components/shared/FloatingTabBar';
import { StyleSheet } from 'react-native';
import { getWarnings } from 'react-native-css-interop/test';
import { COLORS_BY_SCHEME, FONT_FAMILIES, SHADOWS } from '@/lib/theme/tokens';
import { WINDOW_METRICS } from './support/nativeModules';
import { pressControl, renderApp, storeReturningUser } from './support/renderApp';

const { light, dark } = COLORS_BY_SCHEME;

const listHostProps = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').map(({ props }) => props);
const listHostStyles = () => listHostProps().map(({ style }) => StyleSheet.flatten(style) ?? {});

beforeEach(async () => {
  storeReturningUser();
  await renderApp();
});

test('font, size and color classes resolve to native styles', async () => {
  expect(screen.getByTestId('total-saved')).toHaveStyle({
    fontFamily: FONT_FAMILIES.display,
    fontSize: 44,
    lineHeight: 52,
  });
  expect(screen.getByTestId('savings-summary')).toHaveStyle({
    backgroundColor: light.primary,
    borderRadius: 20,
  });
  await pressControl('Type dish');
  expect(screen.getByLabelText('Dish name')).toHaveStyle({
    fontSize: 16,
    minHeight: 48,
    color: light.foreground,
  });
});

test('inline styles merge with classes', () => {
  expect(listHostStyles()).toContainEqual(
    expect.objectContaining({
      ...SHADOWS.card,
      backgroundColor: light.surface,
      paddingTop: WINDOW_METRICS.insets.top,
    }),
  );
});

test('an active: class applies only during a press', () => {
  const getButton = () => screen.getByRole('button', { name: 'Add a dish' });
  fireEvent(getButton(), 'pressIn');
  expect(getButton()).toHaveStyle({ backgroundColor: light['primary-bar'] });
  fireEvent(getButton(), 'pressOut');
  expect(getButton()).toHaveStyle({ backgroundColor: light.primary });
});

test('the Dark appearance recolors mounted screens and sheets', async () => {
  await pressControl('Settings', TAB_ROLE);
  await pressControl('Dark', 'radio');
  await pressControl('Add a dish');
  const backgroundColors = listHostStyles().map(({ backgroundColor }) => backgroundColor);
  expect(backgroundColors).toEqual(expect.arrayContaining([dark.background, dark.surface, dark.scrim]));
  expect(backgroundColors.filter((color) => [light.background, light.surface].includes(color))).toEqual([]);
});

test('no screen uses a class that React Native cannot apply', async () => {
  const steps = [
    [/Pad Thai/],
    [/How we worked this out/],
    ['Close'],
    ['Back'],
    ['Screenshot'],
    ['Close'],
    ['2 free recipes left'],
    ['Close'],
    ['Progress', TAB_ROLE],
    ['History', TAB_ROLE],
    ['Settings', TAB_ROLE],
    [/What leaves this phone/],
    ['Back'],
    [/About and credits/],
  ];
  for (const [name, role] of steps) {
    await pressControl(name, role);
    // NativeWind consumes `className` only on the components that it has registered.
    expect(listHostProps().flatMap(({ className }) => className || [])).toEqual([]);
  }
  const warnings = [...getWarnings().values()].flat();
  expect(warnings.filter(({ property }) => !/^-(webkit|moz)-/.test(property))).toEqual([]);
});
