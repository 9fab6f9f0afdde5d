const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each app layer may import only the layers after it.
const APP_LAYERS = ['app', 'components', 'hooks', 'stores', 'lib', 'domain'];
const TOOLING = ['dev', 'test', 'scripts'];
const createZone = (target, forbidden) => ({
  target: `./${target}`,
  from: forbidden.map((directory) => `./${directory}`),
  message: 'Imports run app → components → hooks → stores → lib → domain ← server.',
});

module.exports = defineConfig([
  expoConfig,
  { ignores: ['**/dist/', '**/.expo/', 'dev/public/', 'ios/', 'android/', 'test-results/'] },
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...APP_LAYERS.map((layer, index) =>
              createZone(layer, [...APP_LAYERS.slice(0, index), 'server', ...TOOLING]),
            ),
            createZone('index.ts', ['server', ...TOOLING]),
            createZone('server', [...APP_LAYERS.slice(0, -1), ...TOOLING]),
            createZone('dev', ['test', 'scripts']),
          ],
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|@react|expo|@expo|node:|axios|zustand)',
              message: 'domain/ has no UI and no I/O.',
            },
          ],
        },
      ],
    },
  },
  {
    files: APP_LAYERS.map((layer) => `${layer}/**`),
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
