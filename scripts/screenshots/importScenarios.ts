import { pauseRequests, type Scenario } from './scenario';

export const IMPORT_SCENARIOS: Record<string, Scenario> = {
  async firstLaunch(app, visitState) {
    await app.launchApp({ records: {}, devSettings: { isPhotoAccessDenied: true } });
    await visitState('onboarding-style', app.getText('Step 1 of 3'));
    await app.tapButton('Continue');
    await visitState('onboarding-servings', app.getText('Step 2 of 3'));
    await app.tapButton('Continue');
    await app.getField('ZIP code').fill('432');
    await app.tapButton('Start saving');
    await visitState('onboarding-zip-error', app.getText('Enter a 5-digit'));
    await app.getField('ZIP code').fill('43215');
    await app.tapButton('Start saving');
    await visitState('home-empty', app.getText('Share a delivery screenshot to start'));
    await app.openTab('Progress');
    await visitState('progress-empty', app.getHeading('Badges'));
    await app.openTab('History');
    await visitState('history-empty', app.getHeading('No recipes yet'));
    await app.tapButton('Add a dish');
    await visitState('add-dish', app.getHeading('Add a dish'));
    await app.tapButton(/^Screenshot/);
    await visitState('screenshot-help', app.getButton('Paste a screenshot'));
    await app.tapButton('Choose from library');
    await visitState('photo-access-denied', app.getButton('Open Settings'));
  },

  async review(app, visitState) {
    const resumeRecognition = await pauseRequests(app, '**/tesseract/**');
    await app.launchApp();
    await app.shareSample('thai-dinner');
    await visitState('review-reading', app.getHeading('Reading your order'));
    resumeRecognition();
    await visitState('review', app.getButton('Get my recipe'));
    await app.tapButton('Edit Pad Thai');
    await visitState('review-edit-item', app.getHeading('Edit item'));
    await app.getField('Price').fill('19.40');
    await app.tapButton('Save');
    await app.tapButton('Back');
    await visitState('review-discard', app.getButton('Discard'));
    await app.shareSample('cropped-order');
    await visitState('review-no-total', app.getText('are not included'));
    await app.shareSample('london-curry');
    await visitState('review-other-currency', app.getText('compares US dollars'));
    await app.shareSample('total-only');
    await visitState('review-failed', app.getHeading("Couldn't read this order"));
    await app.tapButton('Type the dish instead');
    await visitState('type-dish', app.getField('Dish name'));
  },

  async generation(app, visitState) {
    await app.launchApp();
    const resumeGeneration = await pauseRequests(app, '**/recipes');
    await app.submitTypedDish('Duck Fried Rice', '241');
    await visitState('high-price', app.getButton('Change the price'));
    await app.tapButton("Yes, that's right");
    await visitState('generating', app.getHeading('Cooking up your recipe'));
    resumeGeneration();
    await visitState('generating-model-unavailable', app.getText('Ready to cook now'));
    await app.launchApp({ devSettings: { isOffline: true } });
    await app.submitTypedDish('Pad Thai');
    await visitState('generating-offline', app.getHeading('No connection, try again'));
  },
};
