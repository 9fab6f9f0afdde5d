import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { createDeviceServices } from '@/lib/device/deviceServices';
import { SIGN_IN_RETURN_PATH } from '@/lib/grocery/signIn';
import { BrowserPreview } from './preview/BrowserPreview';
import { adjustableClock } from './standIns/adjustableClock';
import { createBrowserServices } from './standIns/browserServices';
import { fakeBilling } from './standIns/fakeBilling';

const defaultApiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3001';

if (Platform.OS !== 'web') {
  const services = { ...createDeviceServices(defaultApiUrl), billing: fakeBilling, clock: adjustableClock };
  registerRootComponent(() => createElement(App, { services }));
} else if (location.pathname === `/${SIGN_IN_RETURN_PATH}`) {
  maybeCompleteAuthSession();
} else {
  const apiUrl = new URLSearchParams(location.search).get('api') ?? defaultApiUrl;
  const services = createBrowserServices(apiUrl);
  registerRootComponent(() => createElement(BrowserPreview, { services, apiUrl }));
}
