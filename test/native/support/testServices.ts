import { createDeviceServices } from '@/lib/device/deviceServices';

/** Returns the production services. `handlersByRoute` answers the backend requests in process. */
export function createTestServices(handlersByRoute = {}) {
  const services = createDeviceServices('https://api.cookback.test');
  services.httpClient.defaults.adapter = async (config) => ({
    status: 200,
    data: await handlersByRoute[config.url](JSON.parse(config.data)),
    config,
  });
  return services;
}

export const STORE_TOKEN = {
  accessToken: 'access',
  refreshToken: 'refresh',
  expiresAt: '2099-01-01T00:00:00.000Z',
};
