import { MEMBER_SETTINGS } from '@/scripts/preview/AppDriver';
import { requestDemoRecords } from '@/scripts/screenshots/scenario';
import { expect, readRecords, readStorage, test } from './fixtures';

test.beforeEach(async ({ app, preview }) => {
  const records = await requestDemoRecords(preview.apiUrl, {
    recipeCount: 4,
    cookEventCount: 2,
    dayCount: 30,
  });
  await app.launchApp({ records, devSettings: MEMBER_SETTINGS });
  await expect(app.getText('Member')).toBeVisible();
});

test('History searches, filters and deletes offline, and keeps the total', async ({ app, page }) => {
  const total = await page.getByTestId('total-saved').textContent();
  await page.getByLabel('Offline').check();
  await expect(app.getText("You're offline")).toBeVisible();
  await app.openTab('History');
  const rows = page.getByTestId('history-row');
  for (const [query, expectedTitle] of [
    ['  PÂD  thai', /Pad Thai/],
    ['tidepool poke', /Poke Bowl/],
    ['limes eggs', /Pad Thai/],
    ['mozzarella', /Pizza/],
  ]) {
    await app.getField('Search recipes').fill(query);
    await expect(rows).toHaveText([expectedTitle]);
  }
  await app.getOption('Cooked').click();
  await expect(app.getHeading('No matching recipes')).toBeVisible();
  await app.tapButton('Clear search');
  await expect(rows).toHaveCount(2);
  await app.getOption('From scratch').click();
  await expect(rows).toHaveText([/Poke Bowl/]);

  await app.tapButton('Delete Salmon Poke Bowl');
  await app.tapButton('Delete recipe');
  await app.tapButton('Show all recipes');
  await expect(rows).toHaveCount(3);
  await page.reload();
  await expect(page.getByTestId('total-saved')).toHaveText(total);
});

test('Progress shows a tapped month and removes a mistaken meal', async ({ app, page }) => {
  await app.openTab('Progress');
  await app
    .getOption(/: \$0 saved$/)
    .first()
    .click();
  await expect(page.getByTestId('selected-month')).toHaveText(/^\w{3} \d{4}\$0$/);
  await app.tapButton(/^Remove Salmon Poke Bowl/);
  await app.tapButton('Remove meal');
  await expect(page.getByTestId('progress-statistics')).toContainText('1Meal cooked');
  const [remainingEvent] = await readRecords(page, 'cookEvents');
  await app.openTab('Home');
  await expect(page.getByTestId('total-saved')).toHaveText(`$${remainingEvent.saved.toFixed(2)}`);
});

test('Settings changes the profile and the theme, and no saved recipe', async ({ app, page }) => {
  const recipes = await readRecords(page, 'recipe');
  await app.openTab('Settings');
  await app.getOption(/^From scratch/).click();
  await app.tapButton('Increase servings');
  await app.getOption('Dark').click();
  await expect(app.getHeading('Settings')).toHaveCSS('color', 'rgb(225, 227, 226)');
  await app.tapButton(/^ZIP code/);
  await app.getField('ZIP code').fill('96815');
  await app.getField('ZIP code').press('Enter');
  await expect(app.getButton('ZIP code 96815')).toBeVisible();
  expect(await readRecords(page, 'profile')).toMatchObject([
    { cookingStyle: 'scratch', defaultServings: 3, appearance: 'dark', zip: '96815' },
  ]);
  expect(await readRecords(page, 'recipe')).toEqual(expect.arrayContaining(recipes));
});

test('Erase all data keeps only the entitlement and returns to Onboarding', async ({ app, page }) => {
  await app.openTab('Settings');
  await app.tapButton('Erase all data');
  await app.tapButton('Erase everything');
  await expect(app.getText('Step 1 of 3')).toBeVisible();
  expect(Object.keys(await readStorage(page)).sort()).toEqual([
    'cookback-dev',
    'cookback:entitlement',
    'cookback:version',
  ]);
  await app.completeOnboarding();
  await expect(page.getByTestId('total-saved')).toHaveText('$0');
  await expect(app.getText('Member')).toBeVisible();
});
