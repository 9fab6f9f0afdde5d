import type { Page } from '@playwright/test';
import type { Faults } from '@/dev/kroger/fakeState';
import type { SampleId } from '@/dev/samples/sampleScreenshots';
import type { DevSettings } from '@/dev/standIns/devSettings';
import { createProfile, type Profile } from '@/domain/profile';
import { createKey, STORAGE_VERSION } from '@/lib/storage/format';
import type { Preview } from './startPreview';

export interface LaunchOptions {
  /** Storage content for the first load. A string is stored as is, any other value as JSON. */
  records?: Record<string, unknown>;
  devSettings?: Partial<DevSettings>;
  apiUrl?: string;
}

export const createProfileRecords = (overrides: Partial<Profile> = {}) => ({
  [createKey('version')]: STORAGE_VERSION,
  [createKey('profile')]: {
    ...createProfile({ cookingStyle: 'easy', defaultServings: 2, zip: '43215' }, new Date()),
    ...overrides,
  },
});

export const MEMBER_SETTINGS = {
  subscription: { plan: 'annual', expiresAt: '2099-01-08T12:00:00.000Z' },
} as const;

/** Operates the browser preview as a user does. Browser tests, screenshots and benchmarks share it. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly preview: Preview,
  ) {}

  async launchApp({
    records = createProfileRecords(),
    devSettings = {},
    apiUrl = this.preview.apiUrl,
  }: LaunchOptions = {}) {
    const entries = Object.entries({ ...records, 'cookback-dev': { state: devSettings, version: 0 } }).map(
      ([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)] as const,
    );
    await this.page.goto(`${this.preview.appUrl}/metadata.json`);
    await this.page.evaluate((storageEntries) => {
      localStorage.clear();
      for (const [key, value] of storageEntries) localStorage.setItem(key, value);
    }, entries);
    await this.page.goto(`${this.preview.appUrl}/?api=${apiUrl}`);
  }

  getButton = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });

  getHeading = (name: string | RegExp) => this.page.getByRole('heading', { name, exact: true });

  getOption = (name: string | RegExp) => this.page.getByRole('radio', { name });

  getText = (text: string | RegExp) => this.page.getByRole('main').getByText(text).filter({ visible: true });

  getField = (name: string) => this.page.getByRole('textbox', { name, exact: true });

  tapButton = (name: string | RegExp) => this.getButton(name).click();

  openTab = (name: string) => this.page.getByRole('tab', { name }).click();

  waitForRecipe = () => this.getButton('Mark cooked').waitFor();

  async completeOnboarding(zip = '43215') {
    await this.tapButton('Continue');
    await this.tapButton('Continue');
    await this.getField('ZIP code').fill(zip);
    await this.tapButton('Start saving');
  }

  /** Drops the file at `url`, which can be a data URL, on the page. */
  async dropFile(url: string) {
    await this.page.getByRole('main').getByRole('button').first().waitFor();
    await this.page.evaluate(async (fileUrl) => {
      const blob = await (await fetch(fileUrl)).blob();
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([blob], 'screenshot', { type: blob.type }));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    }, url);
  }

  shareSample = (sampleId: SampleId) => this.dropFile(`/samples/${sampleId}.png`);

  async submitTypedDish(dishName: string, price = '') {
    await this.tapButton('Type dish');
    await this.getField('Dish name').fill(dishName);
    await this.getField('Delivered price (optional)').fill(price);
    await this.tapButton('Get my recipe');
  }

  async generateRecipe(dishName: string, price?: string) {
    await this.submitTypedDish(dishName, price);
    await this.waitForRecipe();
  }

  /** Taps the button that opens the fake store's sign-in page, and answers that page. */
  async signInToStore(buttonName: string | RegExp = /^Continue with/, decision = 'Sign in and allow') {
    const [popup] = await Promise.all([this.page.waitForEvent('popup'), this.tapButton(buttonName)]);
    await Promise.all([
      popup.waitForEvent('close'),
      popup.getByRole('button', { name: decision }).click({ noWaitAfter: true }),
    ]);
  }

  controlKroger = (action: string, data: Partial<Faults> = {}) =>
    this.page.request.post(`${this.preview.krogerUrl}/control/${action}`, { data, failOnStatusCode: true });
}
