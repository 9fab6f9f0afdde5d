import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { writeToken } from '@/lib/grocery/tokenStorage';
import { pressControl, queryHeading, renderApp, storeReturningUser } from './support/renderApp';
import { createTestServices, STORE_TOKEN } from './support/testServices';

const LOCATION = {
  storeLocationId: '01600569',
  name: 'Kroger - Short North',
  chainName: 'Kroger',
  address: '1 High St, Columbus, OH 43215',
  banner: 'kroger',
  cartUrl: 'https://store.cookback.test/cart',
};

const createMatch = ({ ingredientId, name, amount }, index) => ({
  ingredientId,
  status: 'matched',
  storeProductId: String(index).padStart(13, '0'),
  name: `Kroger ${name}`,
  price: 2.5,
  pricePerPound: null,
  size: '16 oz',
  packageCount: 1,
  packageAmount: amount,
  proratedCost: 2.5,
  isSoldByWeight: false,
  alternatives: [],
});

test('a recipe is sent to the cart of a chosen store, and the cart opens outside the app', async () => {
  storeReturningUser();
  await writeToken(createTestServices().secureStorage, STORE_TOKEN);
  await renderApp({
    '/store/locations': () => ({ locations: [LOCATION] }),
    '/store/match': ({ ingredients }) => ({ matches: ingredients.map(createMatch) }),
    '/store/cart': ({ items }) => ({ addedItemCount: items.length }),
  });
  await pressControl(/Pad Thai/);
  await pressControl('Send to cart');
  await pressControl('Continue with Kroger');
  expect(screen.getByText('Kroger rice noodles')).toBeVisible();
  await pressControl('Add 4 items to cart');
  expect(queryHeading('Cart updated, finish checkout in the store app')).toBeVisible();
  await pressControl('Open Kroger cart');
  expect(Linking.openURL).toHaveBeenCalledWith(LOCATION.cartUrl);
});
