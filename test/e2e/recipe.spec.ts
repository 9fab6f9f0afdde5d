import { createProfileRecords } from '@/scripts/preview/AppDriver';
import {
  expect,
  openFixedRecipe,
  readClipboard,
  readFreeRecipesUsed,
  readRecords,
  test,
  writeClipboard,
} from './fixtures';

test('each generation failure has its own message and uses no free recipe', async ({
  app,
  page,
  fixedBackend,
}) => {
  await app.launchApp({ apiUrl: fixedBackend.url });
  fixedBackend.mode = 'timeout';
  await app.submitTypedDish('Pad Thai');
  await app.tapButton('Cancel');
  for (const [mode, expectedHeading] of [
    ['error500', 'Something went wrong on our side'],
    ['malformed', 'Something went wrong on our side'],
    ['timeout', 'This is taking too long'],
  ]) {
    fixedBackend.mode = mode;
    await app.tapButton('Get my recipe');
    await expect(app.getHeading(expectedHeading)).toBeVisible({ timeout: 40_000 });
    await app.tapButton('Back');
  }
  expect(await readFreeRecipesUsed(page)).toBe(0);
  expect(await readRecords(page, 'recipe')).toEqual([]);
});

test('Type dish refuses input past its limits and keeps it', async ({ app }) => {
  await app.launchApp();
  await app.submitTypedDish('x'.repeat(81), '2,000.01');
  await expect(app.getText('Use 2 to 80 characters')).toBeVisible();
  await expect(app.getText('at most $2,000')).toBeVisible();
  await app.tapButton('Back');
  await app.tapButton('Type dish');
  await expect(app.getField('Dish name')).toHaveValue('x'.repeat(81));
  await app.tapButton('Back');
  await app.submitTypedDish('12345');
  await expect(app.getHeading("That doesn't sound like a dish")).toBeVisible();
});

test('without a model, a suggested catalog dish generates in one tap at national prices', async ({
  app,
  page,
}) => {
  await app.launchApp({ records: createProfileRecords({ zip: '00000' }) });
  await app.submitTypedDish('Duck Fried Rice', '20');
  await expect(app.getText("This didn't use a free recipe")).toBeVisible();
  await app
    .getButton(/Fried Rice$/)
    .first()
    .click();
  await expect(app.getText('Paid $20.00 for 2 servings')).toBeVisible();
  await expect(app.getText('National estimate')).toBeVisible();
  expect(await readFreeRecipesUsed(page)).toBe(1);
});

test('the other style shares the import, the delivery range and an entered price', async ({ app, page }) => {
  await app.launchApp();
  await app.generateRecipe('Pad Thai');
  const estimatedRange = await page.getByTestId('delivery-range').textContent();
  await expect(app.getText('instead of making the sauce')).toBeVisible();
  await app.tapButton('Make it from scratch');
  await expect(app.getOption(/^From scratch.*40 min · 9 steps/)).toBeChecked();
  await expect(page.getByTestId('delivery-range')).toHaveText(estimatedRange);
  await expect(app.getText(/^Shortcut$/)).toHaveCount(0);
  expect(await readFreeRecipesUsed(page)).toBe(2);

  await app.tapButton('Enter what you paid');
  await app.getField('What you paid').fill('300');
  await app.tapButton('Save');
  await app.tapButton("Yes, that's right");
  await app.getOption(/^Easy.*20 min · 5 steps/).click();
  await expect(app.getText('instead of making the sauce')).toBeVisible();
  await expect(page.getByTestId('delivery-range')).toHaveText('$270.00 – $330.00');
});

test('the saving is $0 when cooking costs more', async ({ app, page, fixedBackend }) => {
  await openFixedRecipe(app, fixedBackend, '6');
  await expect(page.getByTestId('saving')).toHaveText('$0');
  await expect(app.getText('costs $2.00 more than delivery')).toBeVisible();
});

test('a double tap records one CookEvent, and Undo removes it but not the badge', async ({
  app,
  page,
  fixedBackend,
}) => {
  await openFixedRecipe(app, fixedBackend);
  await app.getButton('Mark cooked').dblclick({ position: { x: 30, y: 28 }, delay: 40 });
  await expect(app.getHeading('You saved $16.10')).toBeVisible();
  expect(await readRecords(page, 'cookEvents')).toHaveLength(1);
  await app.getButton('Undo').dblclick({ delay: 40 });
  await expect(app.getButton('Mark cooked')).toBeEnabled();
  expect(await readRecords(page, 'cookEvents')).toEqual([]);
  expect(await readRecords(page, 'badges')).toContainEqual({
    code: 'first_cook',
    unlockedAt: expect.any(String),
  });
});

test('Copy list leaves the clipboard unchanged when there is nothing to buy', async ({
  app,
  page,
  fixedBackend,
}) => {
  await openFixedRecipe(app, fixedBackend);
  await writeClipboard(page, 'earlier content');
  for (const name of ['Shrimp', 'Rice noodles', 'Eggs', 'Pad Thai sauce'])
    await page.getByRole('checkbox', { name }).click();
  await app.tapButton('Copy list');
  await expect(app.getText('Nothing to buy')).toBeVisible();
  expect(await readClipboard(page)).toBe('earlier content');
});

test('a full disk shows a message and claims no success', async ({ app, page, fixedBackend }) => {
  await openFixedRecipe(app, fixedBackend);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Disk is full', 'QuotaExceededError');
    };
  });
  await app.tapButton('Mark cooked');
  await expect(app.getText('Your phone may be out of space')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.tapButton('Make it from scratch');
  await expect(app.getHeading("Couldn't save your recipe")).toBeVisible();
  await app.tapButton('Back');
  await app.tapButton('Back');
  await expect(page.getByTestId('total-saved')).toHaveText('$0');
  await expect(app.getButton('1 free recipe left')).toBeVisible();
});

test('deleting the open recipe returns to Home and uses no free recipe', async ({
  app,
  page,
  fixedBackend,
}) => {
  await openFixedRecipe(app, fixedBackend);
  await app.tapButton('Recipe options');
  await app.tapButton('Delete recipe');
  await expect(app.getHeading('Delete this recipe?')).toBeVisible();
  await app.tapButton('Delete recipe');
  await expect(app.getHeading('Share a delivery screenshot to start')).toBeVisible();
  expect(await readFreeRecipesUsed(page)).toBe(1);
});

test('a saved dish opens with the new price and uses no free recipe, however it is spelled', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.generateRecipe('Pad Thai');
  await app.tapButton('Back');
  await app.submitTypedDish('PAD THAI', '24.10');
  await app.tapButton('Open saved recipe');
  await expect(app.getText('Paid $24.10 for 2 servings')).toBeVisible();
  await app.tapButton('Back');
  await app.generateRecipe('pad tai', '30');
  await expect(app.getText('Paid $30.00 for 2 servings')).toBeVisible();
  expect(await readRecords(page, 'recipe')).toHaveLength(1);
  expect(await readFreeRecipesUsed(page)).toBe(1);
});
