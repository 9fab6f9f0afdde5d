import { createProfileRecords, MEMBER_SETTINGS } from '@/scripts/preview/AppDriver';
import { expect, test } from './fixtures';

const records = createProfileRecords({ freeRecipesUsed: 2 });

test('the Paywall explains each billing outcome and continues when a pending purchase is approved', async ({
  app,
  page,
}) => {
  await app.launchApp({ records });
  await app.submitTypedDish('Pad Thai');
  await app.tapButton('Restore purchases');
  await expect(app.getText("didn't find an active membership")).toBeVisible();
  for (const [outcome, expectedMessage] of [
    ['refuse', "you weren't charged"],
    ['fail', "couldn't reach the app store"],
    ['unavailable', "aren't available in this version"],
    ['pending', 'waiting for approval'],
  ]) {
    await page.getByLabel('Outcome').selectOption(outcome);
    await app.tapButton('Start annual membership');
    await expect(app.getText(expectedMessage)).toBeVisible();
  }
  await app.tapButton('Approve pending purchase');
  await expect(app.getButton('Mark cooked')).toBeVisible();
});

test('the cached entitlement applies while checks fail, until it expires', async ({ app, page }) => {
  await app.launchApp({ records });
  await app.tapButton('No free recipes left');
  await app.getOption('Monthly').click();
  await app.tapButton('Start monthly membership');
  await expect(app.getText(/^Member$/)).toBeVisible();
  await page.getByLabel('Outcome').selectOption('fail');
  await page.reload();
  await app.generateRecipe('Pad Thai');

  await app.tapButton('+31 days');
  await app.tapButton('Mark cooked');
  await app.tapButton('Done');
  await app.tapButton('Make it from scratch');
  await expect(app.getText('Your membership has expired')).toBeVisible();
});

test('Restore purchases in Settings activates an existing subscription', async ({ app, page }) => {
  await app.launchApp({ records, devSettings: { ...MEMBER_SETTINGS, billingOutcome: 'fail' } });
  await app.openTab('Settings');
  await app.tapButton('Restore purchases');
  await expect(app.getText("couldn't reach the app store")).toBeVisible();
  await expect(app.getText('Free plan')).toBeVisible();
  await page.getByLabel('Outcome').selectOption('grant');
  await app.tapButton('Restore purchases');
  await expect(app.getText('Annual membership')).toBeVisible();
  await app.tapButton('Expire membership');
  await expect(app.getText(/^Expired/)).toBeVisible();
});
