import { parseEnvironment, serverConfigSchema } from '@/server/config';

const MODEL_VARIABLES = { LLM_BASE_URL: 'https://model.example/v1', LLM_API_KEY: 'key', LLM_MODEL: 'model' };
const KROGER_VARIABLES = {
  KROGER_BASE_URL: 'https://kroger.example',
  KROGER_CLIENT_ID: 'id',
  KROGER_CLIENT_SECRET: 'secret',
};
const parseConfig = (variables = {}) =>
  parseEnvironment(serverConfigSchema, { ...MODEL_VARIABLES, ...variables });

test('the defaults listen on loopback, trust no proxy and allow no browser origin', () => {
  expect(parseConfig({ PORT: ' ', KROGER_CLIENT_ID: '' })).toMatchObject({
    port: 3001,
    host: '127.0.0.1',
    rateLimitPerMinute: 30,
    trustedProxies: [],
    corsOrigins: [],
    grocery: null,
  });
});

test('lists accept spaces, and origins a trailing slash', () => {
  expect(
    parseConfig({ TRUSTED_PROXIES: '10.0.0.0/8, ::1', CORS_ORIGINS: 'https://a.example/,' }),
  ).toMatchObject({ trustedProxies: ['10.0.0.0/8', '::1'], corsOrigins: ['https://a.example'] });
});

test("the redirect URI defaults to the app's return URL", () => {
  const returnUrl = 'cookback://store-callback';
  const redirectUri = 'https://api.example/store/callback';
  expect(parseConfig(KROGER_VARIABLES).grocery).toMatchObject({ returnUrl, redirectUri: returnUrl });
  expect(parseConfig({ ...KROGER_VARIABLES, KROGER_REDIRECT_URI: redirectUri }).grocery).toMatchObject({
    returnUrl,
    redirectUri,
  });
});

test('one error names every missing variable', () => {
  expect(() => parseEnvironment(serverConfigSchema, { KROGER_CLIENT_ID: 'id' })).toThrow(
    /LLM_BASE_URL.*LLM_API_KEY.*LLM_MODEL.*KROGER_BASE_URL.*KROGER_CLIENT_SECRET/s,
  );
});

test.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['DAILY_MODEL_CALL_LIMIT', '1.5'],
  ['TRUSTED_PROXIES', 'true'],
  ['CORS_ORIGINS', '*'],
  ['LLM_BASE_URL', 'localhost:11434'],
  ['LLM_TOKEN_LIMIT_FIELD', 'tokens'],
  ['KROGER_REDIRECT_URI', 'https://api.example/'],
  ['APP_RETURN_URL', 'cookback'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => parseConfig({ ...KROGER_VARIABLES, [name]: value })).toThrow(`${name} must`);
});
