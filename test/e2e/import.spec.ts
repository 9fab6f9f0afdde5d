import { readFileSync } from 'node:fs';
import { createProfileRecords } from '@/scripts/preview/AppDriver';
import { expect, readRecords, readStorage, test, writeClipboard } from './fixtures';

const SAMPLE_BYTES = readFileSync('dev/public/samples/pad-thai.png');
const ORDER_TEXT = [
  'Your order from Thai Basil Kitchen',
  'Deliver to Dana Whitfield',
  '482 Juniper Hollow Rd, Apt 3',
  '1x Pad Thai $18.40',
  'Subtotal $18.40',
  'Tax $1.70',
  'Tip $4.00',
  'Total $24.10',
  'Visa ending in 7731 $24.10',
].join('\n');

async function pickFile(app, buffer) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tapButton('Photo library')]);
  await chooser.setFiles({ name: 'order.png', mimeType: 'image/png', buffer });
}

async function pasteOrderText(app, launchOptions) {
  await app.launchApp(launchOptions);
  await writeClipboard(app.page, ORDER_TEXT);
  await app.tapButton('Screenshot');
  await app.tapButton('Paste a screenshot');
}

async function editField(app, buttonName, fieldName, text) {
  await app.tapButton(buttonName);
  await app.getField(fieldName).fill(text);
  await app.tapButton('Save');
}

test('a share before Onboarding opens Import Review after it, with the main dish selected', async ({
  app,
}) => {
  await app.launchApp({ records: {} });
  await app.shareSample('burrito-dark');
  await expect(app.getText('Your order will open right after this')).toBeVisible();
  await app.completeOnboarding();
  await expect(app.getOption('2 × Steak Burrito')).toBeChecked();
});

test('a share over Type dish returns to its typed text', async ({ app }) => {
  await app.launchApp();
  await app.tapButton('Type dish');
  await app.getField('Dish name').fill('Ramen');
  await app.shareSample('pad-thai');
  await expect(app.getHeading('Check your order')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getField('Dish name')).toHaveValue('Ramen');
});

test('a library image is not sent or stored, and a second dish needs no second share', async ({
  app,
  page,
  preview,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await app.launchApp();
  await pickFile(app, readFileSync('dev/public/samples/thai-dinner.png'));
  await editField(app, /^Restaurant/, 'Restaurant name', 'Basil <b>&</b> {{Co}}');
  await app.tapButton('Get my recipe');
  await app.tapButton(/^Cook another dish from this order 2 more items from Basil <b>&<\/b> {{Co}}/);
  await expect(app.getOption('Green Curry')).toBeChecked();
  await app.tapButton('Get my recipe');
  await expect(app.getText('Paid $22.27 for 2 servings')).toBeVisible();

  const uploads = requests.filter(
    (request) =>
      request.method() !== 'GET' ||
      (!/^(blob:|data:)/.test(request.url()) && !request.url().startsWith(preview.appUrl)),
  );
  expect(uploads.map((request) => [request.url(), request.postDataJSON()])).toEqual(
    ['Shrimp Pad Thai', 'Green Curry'].map((dishName) => [
      `${preview.apiUrl}/recipes`,
      { dishName, cookingStyle: 'easy', servings: 2, zip: '43215' },
    ]),
  );
  const recipes = await readRecords(page, 'recipe');
  expect(new Set(recipes.map(({ recipe }) => recipe.importId)).size).toBe(2);
  expect(JSON.stringify(await readStorage(page))).not.toMatch(/blob:|data:|base64/);
});

test('storage holds no address, customer name or card digits of pasted text', async ({ app, page }) => {
  await pasteOrderText(app);
  await app.tapButton('Get my recipe');
  await app.waitForRecipe();
  const [{ orderImport }] = await readRecords(page, 'recipe');
  expect(orderImport.rawText).toBe('Thai Basil Kitchen\n1× Pad Thai $18.40\nSubtotal $18.40\nTotal $24.10');
  expect(JSON.stringify(await readStorage(page))).not.toMatch(/Dana|Juniper|Visa|in 7731/);
});

test('corrections update the delivered price and survive the Paywall', async ({ app, page }) => {
  await pasteOrderText(app, { records: createProfileRecords({ freeRecipesUsed: 2, defaultServings: 4 }) });
  await app.tapButton('Add item');
  await app.getField('Item name').fill('A7. ORANGE CHICKEN (Large)');
  await app.getField('Price').fill('twelve');
  await app.tapButton('Save');
  await expect(app.getText('Enter an amount like 24.10.')).toBeVisible();
  await app.getField('Price').fill(' 11,60 ');
  await app.tapButton('Save');
  await expect(app.getText("Doesn't add up")).toBeVisible();
  await editField(app, /^Subtotal/, 'Amount', '30');
  await editField(app, /^Total:/, 'Amount', '$45');
  await expect(app.getText('Adds up')).toBeVisible();
  await app.getOption(/^From scratch/).click();

  await app.tapButton('Back');
  await app.tapButton('Keep editing');
  await app.tapButton('Get my recipe');
  await app.tapButton('Close');
  await expect(app.getButton('Recipe for: Orange Chicken. Edit')).toBeVisible();
  await app.tapButton('Get my recipe');
  await app.tapButton('Start annual membership');
  await expect(app.getText('Paid $17.40 for 2 servings')).toBeVisible();
  expect(await readRecords(page, 'recipe')).toMatchObject([
    { recipe: { cookingStyle: 'scratch', baseServings: 2, servings: 4 } },
  ]);
});

test('Discard leaves a corrected order', async ({ app }) => {
  await pasteOrderText(app);
  await app.tapButton('Edit Pad Thai');
  await app.tapButton('Remove item');
  await expect(app.getButton('Get my recipe')).toBeDisabled();
  await app.tapButton('Back');
  await app.tapButton('Discard');
  await expect(app.getHeading('Share a delivery screenshot to start')).toBeVisible();
});

test('a total without items is carried to Type dish', async ({ app }) => {
  await app.launchApp();
  await app.shareSample('total-only');
  await app.tapButton('Type the dish instead');
  await expect(app.getField('Delivered price (optional)')).toHaveValue('31.75');
});

test('each unusable file gets a message that names the cause', async ({ app }) => {
  const oversizedHeader = Buffer.from(SAMPLE_BYTES);
  oversizedHeader.writeUInt32BE(8000, 16);
  oversizedHeader.writeUInt32BE(8000, 20);
  await app.launchApp();
  for (const [buffer, expectedMessage] of [
    [Buffer.from('%PDF-1.7'), "isn't a picture"],
    [Buffer.alloc(0), "isn't a picture"],
    [SAMPLE_BYTES.subarray(0, 40), 'is damaged'],
    [oversizedHeader, 'over 50 megapixels'],
    [Buffer.concat([SAMPLE_BYTES, Buffer.alloc(25 * 1024 * 1024)]), 'over 25 MB'],
  ]) {
    await pickFile(app, buffer);
    await expect(app.getText(expectedMessage)).toBeVisible();
    await app.tapButton('Back');
  }
});
