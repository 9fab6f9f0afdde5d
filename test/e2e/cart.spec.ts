import { MEMBER_SETTINGS } from '@/scripts/preview/AppDriver';
import { pauseRequests } from '@/scripts/screenshots/scenario';
import { expect, readClipboard, readRecords, readStorage, test } from './fixtures';

const SEND_BUTTON = /items to cart$/;
const SUCCESS_HEADING = /^Cart updated/;

const readCart = async ({ page, preview }) =>
  (await (await page.request.get(`${preview.krogerUrl}/control/cart`)).json()).items;
const readStoredToken = (page) => page.evaluate(() => sessionStorage.getItem('cookback.storeToken'));

async function reopenCartAfterRestart(app) {
  await app.page.reload();
  await app.tapButton(/Shrimp Pad Thai/);
  await app.tapButton('Send to cart');
}

test.beforeEach(async ({ app }) => {
  await app.launchApp({ devSettings: MEMBER_SETTINGS });
  await app.generateRecipe('Shrimp Pad Thai', '24.10');
  await app.tapButton('Send to cart');
});

test('a declined sign-in connects no store', async ({ app, page }) => {
  await app.signInToStore(undefined, 'Cancel');
  await expect(app.getText("Sign-in wasn't finished")).toBeVisible();
  expect(await readRecords(page, 'profile')).toMatchObject([{ storeLocationId: null }]);
});

test.describe('with a connected store', () => {
  test.beforeEach(async ({ app }) => {
    await app.signInToStore();
    await app.getButton(SEND_BUTTON).waitFor();
  });

  test('a 401 causes one refresh, and a double tap adds each item once', async ({ app, page }) => {
    const requestPaths = [];
    page.on(
      'request',
      (request) => request.method() === 'POST' && requestPaths.push(new URL(request.url()).pathname),
    );
    const firstToken = await readStoredToken(page);
    await app.controlKroger('expire-access-tokens');
    await app.getButton(SEND_BUTTON).evaluate((button) => [button.click(), button.click()]);
    await expect(app.getHeading(SUCCESS_HEADING)).toBeVisible();
    expect(requestPaths).toEqual(['/store/cart', '/store/token/refresh', '/store/cart']);
    expect(await readStoredToken(page)).not.toBe(firstToken);
    expect(JSON.stringify(await readStorage(page))).not.toContain('accessToken');
    await app.tapButton('Copy this item');
    await expect.poll(() => readClipboard(page)).toBe('4 oz bean sprouts');
  });

  test('a rejected refresh asks to reconnect and keeps the choices across a restart', async ({ app }) => {
    await app.tapButton('Swap rice noodles');
    await app.getOption('Organic').click();
    await app.tapButton('Increase count of rice noodles');
    await app.tapButton('Skip lime');
    await app.getOption('Delivery').click();
    await app.controlKroger('revoke-sessions');
    await app.tapButton(SEND_BUTTON);
    await expect(app.getText('Your store session has expired')).toBeVisible();
    expect(await readCart(app)).toEqual([]);

    await reopenCartAfterRestart(app);
    await app.tapButton(SEND_BUTTON);
    await app.signInToStore('Reconnect and send');
    await expect(app.getHeading(SUCCESS_HEADING)).toBeVisible();
    const cartItems = await readCart(app);
    expect(cartItems).toContainEqual(
      expect.objectContaining({
        name: expect.stringContaining('Organic Rice Noodles'),
        quantity: 2,
        modality: 'DELIVERY',
      }),
    );
    expect(JSON.stringify(cartItems)).not.toMatch(/lime/i);
  });

  test('a lost response is never resent, and the warning survives a restart', async ({ app, page }) => {
    const lineCount = await page.getByTestId('basket-line').count();
    await app.controlKroger('faults', { cart: 'disconnect_after_add' });
    await app.tapButton(SEND_BUTTON);
    await expect(app.getText('Check your cart before sending them again')).toBeVisible();
    await reopenCartAfterRestart(app);
    await expect(app.getText('Check your cart before sending them again')).toBeVisible();
    expect((await readCart(app)).map(({ quantity }) => quantity)).toEqual(Array(lineCount).fill(1));
  });

  test('a send that outlives its screen cannot be repeated, and reports its outcome', async ({ app }) => {
    const resumeSend = await pauseRequests(app, '**/store/cart');
    await app.tapButton(SEND_BUTTON);
    await app.tapButton('Back');
    await app.tapButton('Send to cart');
    await expect(app.getButton(SEND_BUTTON)).toBeDisabled();
    await app.tapButton('Back');
    resumeSend();
    await expect(app.getText(SUCCESS_HEADING)).toBeVisible();
  });

  test('offline and bad server credentials add nothing and keep the session', async ({ app, page }) => {
    await page.getByLabel('Offline').check();
    await app.tapButton(SEND_BUTTON);
    await expect(app.getText('No connection, try again')).toBeVisible();
    await page.getByLabel('Offline').uncheck();
    await app.controlKroger('expire-access-tokens');
    await app.controlKroger('faults', { badClientCredentials: true });
    await app.tapButton(SEND_BUTTON);
    await expect(app.getText('nothing was added')).toBeVisible();
    expect(await readCart(app)).toEqual([]);

    await app.controlKroger('faults', { badClientCredentials: false });
    await app.tapButton(SEND_BUTTON);
    await expect(app.getHeading(SUCCESS_HEADING)).toBeVisible();
  });

  test('repricing leaves CookEvents unchanged, and a new recipe is live unless matching times out', async ({
    app,
    page,
  }) => {
    await app.tapButton('Back');
    await app.tapButton('Mark cooked');
    await app.tapButton('Done');
    const cookEvents = await readRecords(page, 'cookEvents');
    await app.tapButton('Recipe options');
    await app.tapButton(/^Update prices/);
    await expect(app.getText(/Live prices from Kroger.*1 item estimated/)).toBeVisible();
    expect(await readRecords(page, 'cookEvents')).toEqual(cookEvents);

    await app.tapButton('Back');
    await app.generateRecipe('Steak Burrito');
    await expect(app.getText('Live prices from Kroger')).toBeVisible();
    await app.tapButton('Back');
    await app.controlKroger('faults', { search: 'hang' });
    await app.generateRecipe('Orange Chicken');
    await expect(app.getText('Ohio estimate')).toBeVisible();
  });

  for (const buttonNames of [['Disconnect'], ['Erase all data', 'Erase everything']]) {
    test(`${buttonNames[0]} removes the store token`, async ({ app, page }) => {
      await page.reload();
      await app.openTab('Settings');
      await expect(app.getText('Kroger - Maple Street')).toBeVisible();
      for (const buttonName of buttonNames) await app.tapButton(buttonName);
      await expect(app.getText('Kroger - Maple Street')).toBeHidden();
      expect(await readStoredToken(page)).toBeNull();
    });
  }
});
