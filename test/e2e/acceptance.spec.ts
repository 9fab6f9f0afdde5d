import { createProfileRecords } from '@/scripts/preview/AppDriver';
import { scrollToTop } from '@/scripts/screenshots/scenario';
import { expect, openFixedRecipe, readClipboard, readFreeRecipesUsed, readRecords, test } from './fixtures';

test('main path: a real screenshot becomes a priced recipe and a saving that survives a reload', async ({
  app,
  page,
}) => {
  await app.launchApp({ records: {} });
  await app.completeOnboarding();
  await app.shareSample('thai-dinner');
  await expect(app.getText('$18.40 + $5.70 of fees, tax and tip')).toBeVisible();
  await app.tapButton('Get my recipe');
  await app.waitForRecipe();
  await expect(app.getHeading('Shrimp Pad Thai')).toBeVisible();
  await expect(page.getByTestId('delivery-range')).toHaveText('$21.69 – $26.51');
  const homeCost = Number((await page.getByTestId('home-cost').textContent()).slice(1));
  expect(homeCost).toBeGreaterThan(5);
  expect(homeCost).toBeLessThan(15);

  await app.tapButton('Mark cooked');
  await app.tapButton('Done');
  await app.tapButton('Back');
  const expectedSaving = `$${(24.1 - homeCost).toFixed(2)}`;
  await expect(page.getByTestId('total-saved')).toHaveText(expectedSaving);
  await page.reload();
  await expect(page.getByTestId('total-saved')).toHaveText(expectedSaving);
  await expect(app.getButton(/Shrimp Pad Thai/)).toBeVisible();
});

test('acceptance 1: Home shows $0 and the empty state after Onboarding', async ({ app, page }) => {
  await app.launchApp({ records: {} });
  await app.completeOnboarding(' 02134-1234 ');
  await expect(page.getByTestId('total-saved')).toHaveText('$0');
  await expect(app.getHeading('Share a delivery screenshot to start')).toBeVisible();
  expect(await readRecords(page, 'profile')).toMatchObject([
    { cookingStyle: 'easy', defaultServings: 2, zip: '02134' },
  ]);
});

test('acceptance 2: Import Review lists Pad Thai with total $24.10', async ({ app }) => {
  await app.launchApp();
  await app.shareSample('pad-thai');
  await expect(app.getOption('Pad Thai $18.40')).toBeChecked();
  await expect(app.getButton('Total: $24.10. Edit')).toBeVisible();
});

test('acceptance 3: offline generation shows a retry message and uses no free recipe', async ({
  app,
  page,
  context,
}) => {
  await app.launchApp();
  await app.shareSample('pad-thai');
  await app.getButton('Get my recipe').waitFor();
  await context.route('**/recipes', (route) => route.abort('internetdisconnected'), { times: 1 });
  await app.tapButton('Get my recipe');
  await expect(app.getHeading('No connection, try again')).toBeVisible();
  expect(await readFreeRecipesUsed(page)).toBe(0);

  await app.tapButton('Try again');
  await app.waitForRecipe();
  expect(await readFreeRecipesUsed(page)).toBe(1);
});

test('acceptance 4: the third generation opens the Paywall, and closing it keeps the draft', async ({
  app,
}) => {
  await app.launchApp();
  for (const dishName of ['Pad Thai', 'Steak Burrito']) {
    await app.generateRecipe(dishName);
    await app.tapButton('Back');
  }
  await app.submitTypedDish('Orange Chicken');
  await expect(app.getButton('Start annual membership')).toBeVisible();
  await app.tapButton('Close');
  await expect(app.getField('Dish name')).toHaveValue('Orange Chicken');
});

test('acceptance 5: buying Monthly resumes the generation, and Settings shows the plan', async ({
  app,
  page,
}) => {
  await app.launchApp({ records: createProfileRecords({ freeRecipesUsed: 2 }) });
  await app.submitTypedDish('Orange Chicken');
  await app.getOption('Monthly $4.99').click();
  await app.tapButton('Start monthly membership');
  await app.waitForRecipe();
  await expect(app.getHeading('Orange Chicken')).toBeVisible();
  await app.tapButton('Back');
  await app.openTab('Settings');
  await expect(app.getText('Monthly membership')).toBeVisible();
  await expect(app.getText('Active until')).toBeVisible();
  expect(await readFreeRecipesUsed(page)).toBe(2);
});

test('acceptance 6: $8.00 at 2 servings becomes $16.00 at 4', async ({ app, page, fixedBackend }) => {
  await openFixedRecipe(app, fixedBackend);
  await expect(page.getByTestId('home-cost')).toHaveText('$8.00');
  await app.getButton('Increase servings').dblclick();
  await expect(page.getByTestId('home-cost')).toHaveText('$16.00');
  await expect(page.getByTestId('saving')).toHaveText('$32.20');
  await expect(app.getText('Soak 12 oz rice noodles for 8 minutes.')).toBeVisible();
});

test('acceptance 7: ticking a $2.50 item lowers the home cost by $2.50', async ({
  app,
  page,
  fixedBackend,
}) => {
  await openFixedRecipe(app, fixedBackend);
  await page.getByRole('checkbox', { name: 'Rice noodles 6 oz $2.50' }).click();
  await expect(page.getByTestId('home-cost')).toHaveText('$5.50');
  await scrollToTop(app.getHeading('Ingredients'));
  await expect(app.getText('Home cost $5.50')).toBeInViewport();
});

test.describe(() => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('acceptance 8: Mark cooked plays confetti, adds $16.10 and unlocks first_cook', async ({
    app,
    page,
    fixedBackend,
  }) => {
    await openFixedRecipe(app, fixedBackend);
    await app.tapButton('Mark cooked');
    await expect(page.getByTestId('confetti')).toBeVisible();
    await expect(app.getHeading('You saved $16.10')).toBeVisible();
    await expect(page.getByRole('dialog')).toContainText('Badge unlockedFirst cook');
    await app.tapButton('Done');
    await app.tapButton('Back');
    await expect(page.getByTestId('total-saved')).toHaveText('$16.10');
  });
});

test('acceptance 9: the streak is 2 after two consecutive days and 0 after a day without cooking', async ({
  app,
  page,
  fixedBackend,
}) => {
  await openFixedRecipe(app, fixedBackend);
  for (let dayIndex = 0; dayIndex < 2; dayIndex += 1) {
    await app.tapButton('Mark cooked');
    await app.tapButton('Done');
    await app.tapButton('+1 day');
  }
  await app.tapButton('Back');
  await expect(page.getByTestId('savings-summary')).toContainText('2 days');
  await app.tapButton('+1 day');
  await expect(page.getByTestId('savings-summary')).toContainText('0 days');
});

test('acceptance 10: Copy list copies the to-buy and grab items, one per line', async ({
  app,
  page,
  fixedBackend,
}) => {
  await openFixedRecipe(app, fixedBackend);
  await app.tapButton('Copy list');
  await expect(app.getText('Copied 4 items')).toBeVisible();
  expect(await readClipboard(page)).toBe('6 oz shrimp\n6 oz rice noodles\n2 eggs\n½ cup Pad Thai sauce');
});

test('acceptance 11: the store cart holds the matched items, and unmatched items are listed', async ({
  app,
  page,
  context,
}) => {
  await app.launchApp();
  await app.generateRecipe('Shrimp Pad Thai');
  await app.tapButton('Send to cart');
  await app.signInToStore();
  await app.getButton(/items to cart$/).waitFor();
  const productNames = await page.getByTestId('product-name').allTextContents();
  expect(productNames.length).toBeGreaterThanOrEqual(5);
  await app.tapButton(/items to cart$/);
  await expect(app.getHeading('Cart updated, finish checkout in the store app')).toBeVisible();
  await expect(page.getByTestId('unmatched-items')).toContainText('bean sproutsnot found');

  const [cartPage] = await Promise.all([context.waitForEvent('page'), app.tapButton('Open Kroger cart')]);
  for (const productName of productNames) await expect(cartPage.locator('body')).toContainText(productName);
  await expect(cartPage.locator('body')).not.toContainText(/sprouts/i);
});

test('acceptance 12: denied photo access shows an explanation with a Settings link', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await page.getByLabel('Deny photo access').check();
  await app.tapButton('Photo library');
  await expect(page.getByRole('dialog')).toContainText('allow photo access for Cookback in Settings');
  await app.tapButton('Open Settings');
  await expect(app.getText('A phone opens its Settings app here')).toBeVisible();
});
