import type { Locator } from '@playwright/test';
import { createDemoRecords, type DemoHistorySize } from '@/dev/demoHistory';
import { createHttpClient } from '@/lib/api/httpClient';
import type { AppDriver } from '../preview/AppDriver';

/** Called once `readyLocator` is visible, with a name for the state on screen. */
export type VisitState = (name: string, readyLocator: Locator) => Promise<void>;

/** A path through some of the app's states. The screenshot script and the accessibility test run each one. */
export type Scenario = (app: AppDriver, visitState: VisitState) => Promise<void>;

export async function scrollToTop(locator: Locator): Promise<Locator> {
  await locator.evaluate((element: HTMLElement) => {
    element.style.scrollMarginTop = '52px';
    element.scrollIntoView();
  });
  return locator;
}

export const requestDemoRecords = (apiUrl: string, size?: DemoHistorySize) =>
  createDemoRecords(createHttpClient(apiUrl), new Date(), size);

/** Holds requests to `urlPattern` until the returned function is called. */
export async function pauseRequests({ page }: AppDriver, urlPattern: string) {
  let resumeRequests = () => {};
  const resumed = new Promise<void>((resolve) => (resumeRequests = resolve));
  await page.context().route(urlPattern, (route) => resumed.then(() => route.fallback()));
  return resumeRequests;
}
