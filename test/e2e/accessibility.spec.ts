import { AxeBuilder } from '@axe-core/playwright';
import { SCENARIOS } from '@/scripts/screenshots/scenarios';
import { expect, test } from './fixtures';

const MIN_TARGET_SIZE = 44;

/** The chart's 12 columns are exempt: they share the card's width. */
const findSmallTargets = (page) =>
  page.locator(':is(button, input, [role=radio], [role=checkbox], [role=tab]):visible').evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => !element.closest('[aria-hidden=true], [aria-label^="Savings in the last"]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TARGET_SIZE,
  );

test.use({ viewport: { width: 390, height: 844 } });

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(`${scenarioName}: no serious axe violation in either theme, and no target under 44 points`, async ({
    app,
    page,
  }) => {
    await runScenario(app, async (stateName, readyLocator) => {
      await readyLocator.waitFor();
      const createAnalyzer = () =>
        new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
      const lightResults = await createAnalyzer().analyze();
      await page.emulateMedia({ colorScheme: 'dark' });
      await expect(page.locator('[style*="--color-background"]')).toHaveCSS(
        'background-color',
        'rgb(25, 28, 28)',
      );
      const darkResults = await createAnalyzer().withRules('color-contrast').analyze();
      await page.emulateMedia({ colorScheme: 'light' });

      const violations = [...lightResults.violations, ...darkResults.violations]
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
        );
      expect.soft(violations, stateName).toEqual([]);
      expect.soft(await findSmallTargets(page), stateName).toEqual([]);
    });
  });
}
