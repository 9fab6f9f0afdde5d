import { createProfileRecords } from '../preview/AppDriver';
import { pauseRequests, scrollToTop, type Scenario } from './scenario';

export const RECIPE_SCENARIOS: Record<string, Scenario> = {
  async recipe(app, visitState) {
    await app.launchApp();
    await app.generateRecipe('Shrimp Pad Thai');
    await visitState('recipe-estimated-delivery', app.getButton('Enter what you paid'));
    await app.tapButton('Enter what you paid');
    await app.getField('What you paid').fill('24.10');
    await visitState('recipe-paid-price', app.getButton('Save'));
    await app.tapButton('Save');
    await visitState('recipe', app.getText('Paid $24.10'));
    await app.tapButton(/How we worked this out/);
    await visitState('recipe-calculation', app.getHeading('How we worked this out'));
    await app.tapButton('Close');
    await app.tapButton('Recipe options');
    await visitState('recipe-options', app.getButton('Delete recipe'));
    await app.tapButton('Close');
    await visitState('recipe-ingredients', await scrollToTop(app.getHeading('Ingredients')));
    await visitState('recipe-other-style', await scrollToTop(app.getButton('Make it from scratch')));
    await app.tapButton('Make it from scratch');
    await app.getOption(/^Easy/).waitFor();
    await visitState('recipe-steps', await scrollToTop(app.getHeading('Steps')));
    await visitState('recipe-two-ways', await scrollToTop(app.getHeading('The same dish, two ways')));
    await app.tapButton('Mark cooked');
    await visitState('celebration', app.getText('Badge unlocked'));
    await app.tapButton('Done');
    await app.tapButton('Back');
    await app.openTab('Progress');
    await visitState('progress-one-meal', app.getHeading('Badges'));
    await app.openTab('Home');
    await app.tapButton('No free recipes left');
    await visitState('paywall', app.getButton('Restore purchases'));
    await app.tapButton('Restore purchases');
    await visitState('paywall-nothing-to-restore', app.getText("didn't find an active membership"));
  },

  async cart(app, visitState) {
    await app.launchApp({ records: createProfileRecords({ zip: '10001' }) });
    await app.generateRecipe('Shrimp Pad Thai', '24.10');
    await app.tapButton('Send to cart');
    await visitState('store-none-nearby', app.getHeading('No store nearby'));
    await app.tapButton('Change ZIP code');
    await app.getField('ZIP code').fill('43215');
    await app.tapButton('Save');
    await visitState('store-choice', app.getButton(/^Continue with/));
    const resumeMatching = await pauseRequests(app, '**/store/match');
    await app.signInToStore();
    await visitState('cart-loading', app.getText('Finding your items'));
    await app.controlKroger('faults', { search: 'error_503', cart: 'error_500' });
    resumeMatching();
    await visitState('cart-unavailable', app.getButton('Try again'));
    await app.controlKroger('faults', { search: 'none' });
    await app.tapButton('Try again');
    await app.getButton(/^Skip/).nth(1).click();
    await visitState('cart', app.getButton(/^Add back/));
    await app.getButton(/^Swap/).first().click();
    await visitState('cart-swap', app.getHeading(/^Swap/));
    await app.tapButton('Close');
    await app.tapButton(/to cart$/);
    await visitState('cart-unconfirmed', app.getText("couldn't confirm"));
    await app.controlKroger('faults', { cart: 'none' });
    await app.tapButton(/items again$/);
    await visitState('cart-sent', app.getHeading(/^Cart updated/));
    await app.tapButton('Back to recipe');
    await app.tapButton('Recipe options');
    await app.tapButton(/^Update prices/);
    await visitState('recipe-live-prices', app.getText('Live prices from'));
  },
};
