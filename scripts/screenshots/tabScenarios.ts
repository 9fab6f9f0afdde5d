import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import type { CookEvent } from '@/domain/savings/cookEvent';
import { createKey, STORAGE_VERSION } from '@/lib/storage/format';
import { createProfileRecords, MEMBER_SETTINGS } from '../preview/AppDriver';
import { requestDemoRecords, scrollToTop, type Scenario } from './scenario';

const LONGEST_DISH_NAME = 'Grandmother’s Extra Crispy Twice-Cooked Shrimp Pad Thai with Tamarind and Chives';

export const TAB_SCENARIOS: Record<string, Scenario> = {
  async tabs(app, visitState) {
    await app.launchApp({
      records: await requestDemoRecords(app.preview.apiUrl),
      devSettings: MEMBER_SETTINGS,
    });
    await visitState('home', app.getText('Member'));
    await app.openTab('Progress');
    await visitState('progress', app.getHeading('Badges'));
    await app.tapButton(/^50 meals/);
    await visitState('badge-locked', app.getHeading('50 meals'));
    await app.tapButton('Close');
    await visitState('progress-meals', await scrollToTop(app.getHeading('Cooked meals')));
    await app.openTab('History');
    await visitState('history', app.getField('Search recipes'));
    await app
      .getButton(/^Delete/)
      .first()
      .click();
    await visitState('history-delete', app.getButton('Delete recipe'));
    await app.tapButton('Cancel');
    await app.getField('Search recipes').fill('lasagna');
    await visitState('history-no-results', app.getHeading('No matching recipes'));
    await app.openTab('Settings');
    await visitState('settings', app.getHeading('Cooking'));
    await visitState('settings-end', await scrollToTop(app.getHeading('Appearance')));
    await app.tapButton(/^Privacy/);
    await visitState('privacy', app.getHeading('Privacy'));
    await app.tapButton('Back');
    await app.tapButton(/^About/);
    await visitState('about', app.getHeading('About and credits'));
    await app.tapButton('Back');
    await app.tapButton('Erase all data');
    await visitState('erase', app.getButton('Erase everything'));
  },

  async largeValues(app, visitState) {
    const records = await requestDemoRecords(app.preview.apiUrl, {
      recipeCount: 1,
      cookEventCount: 1,
      dayCount: 1,
    });
    const findRecord = (keyPrefix: string) =>
      Object.entries(records).find(([key]) => key.startsWith(keyPrefix))?.[1];
    (findRecord(createKey('recipe')) as SavedRecipe).recipe.title = LONGEST_DISH_NAME;
    Object.assign((findRecord(createKey('cookEvents')) as [CookEvent])[0], {
      saved: 12_345.67,
      recipeTitle: LONGEST_DISH_NAME,
    });
    await app.launchApp({ records });
    await visitState('large-home', app.getHeading('Recent recipes'));
    await app.openTab('Progress');
    await visitState('large-progress', app.getHeading('Badges'));
    await visitState('large-meals', await scrollToTop(app.getHeading('Cooked meals')));
    await app.openTab('History');
    await visitState('large-history', app.getField('Search recipes'));
    await app.tapButton(/^Grandmother/);
    await visitState('large-recipe', app.getButton('Mark cooked'));
    await app.tapButton('Mark cooked');
    await visitState('large-celebration', app.getButton('Undo'));
  },

  async storageFaults(app, visitState) {
    await app.launchApp({
      records: { ...createProfileRecords(), [createKey('recipe', 'corrupt')]: '{"recipe":' },
    });
    await visitState('home-unreadable-record', app.getText("couldn't be read"));
    await app.launchApp({ records: { [createKey('version')]: STORAGE_VERSION + 1 } });
    await visitState('newer-version', app.getHeading('Update Cookback'));
  },
};
