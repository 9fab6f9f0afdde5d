import { chromium } from '@playwright/test';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { findChromiumPath } from '../findChromium';
import { AppDriver } from '../preview/AppDriver';
import { startPreview } from '../preview/startPreview';
import { SCENARIOS } from './scenarios';

const ANIMATION_SETTLE_MS = 750;

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    scenario: { type: 'string', multiple: true, default: Object.keys(SCENARIOS) },
  },
});

async function captureScheme(outputDirectory: string, colorScheme: 'light' | 'dark') {
  const preview = await startPreview();
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const viewport = { width: Number(values.width), height: Number(values.height) };
  try {
    for (const [, runScenario] of Object.entries(SCENARIOS).filter(([name]) =>
      values.scenario.includes(name),
    )) {
      const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor: 2 });
      await runScenario(new AppDriver(page, preview), async (name, readyLocator) => {
        await readyLocator.waitFor();
        await page.waitForTimeout(ANIMATION_SETTLE_MS);
        const outputPath = path.join(outputDirectory, `${name}-${colorScheme}.png`);
        await page.screenshot({ path: outputPath });
        console.log(outputPath);
      });
      await page.close();
    }
  } finally {
    await browser.close();
    await preview.close();
  }
}

const [outputDirectory] = positionals;
if (!outputDirectory) {
  throw new Error(
    'Usage: npm run screenshots -- OUTPUT_DIRECTORY [--width 390] [--height 844] [--scenario NAME]',
  );
}
void Promise.all([captureScheme(outputDirectory, 'light'), captureScheme(outputDirectory, 'dark')]);
