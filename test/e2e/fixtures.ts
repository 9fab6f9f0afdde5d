import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from '@/scripts/preview/AppDriver';
import { startPreview } from '@/scripts/preview/startPreview';
import { startFixedRecipeBackend } from '../support/fixedRecipeBackend';

export { expect };

export const test = baseTest.extend({
  preview: [
    async ({ browserName: _ }, provideFixture) => {
      const preview = await startPreview();
      await provideFixture(preview);
      await preview.close();
    },
    { scope: 'worker' },
  ],

  /** Also fails the test on any console error or uncaught exception. */
  app: async ({ page, preview }, provideFixture) => {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      // Chromium logs each failed request, and several tests cause one on purpose.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errorMessages.push(message.text());
    });
    const app = new AppDriver(page, preview);
    await app.controlKroger('reset');
    await provideFixture(app);
    expect(errorMessages).toEqual([]);
  },

  fixedBackend: async ({ browserName: _ }, provideFixture) => {
    const backend = await startFixedRecipeBackend();
    await provideFixture(backend);
    await backend.close();
  },
});

export const readStorage = (page) => page.evaluate(() => ({ ...localStorage }));

export const readRecords = async (page, type) =>
  Object.entries(await readStorage(page))
    .filter(([key]) => key.startsWith(`cookback:${type}`))
    .flatMap(([, value]) => JSON.parse(value));

export const readFreeRecipesUsed = async (page) => (await readRecords(page, 'profile'))[0].freeRecipesUsed;

export const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

export const writeClipboard = (page, text) =>
  page.evaluate((value) => navigator.clipboard.writeText(value), text);

/** Opens a recipe with a home cost of $8.00 at 2 servings. */
export async function openFixedRecipe(app, fixedBackend, price = '24.10') {
  await app.launchApp({ apiUrl: fixedBackend.url });
  await app.generateRecipe('Pad Thai', price);
}
