const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const createNodeProject = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: { '\\.tsx?$': '@swc/jest' },
  moduleNameMapper,
});

// These libraries contain no Flow and need no Expo transform, and SWC compiles them many times faster than Babel.
const SWC_LIBRARY_PATTERN =
  '/node_modules/(@react-navigation|gifted-charts-core|react-native-(css-interop|gesture-handler|gifted-charts|reanimated|screens|svg|worklets))/.*';
const createSwcTransform = (parser) => [
  '@swc/jest',
  {
    jsc: { parser, transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false } },
    inputSourceMap: false,
  },
];

const createNativeProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    [`${SWC_LIBRARY_PATTERN}\\.ts$`]: createSwcTransform({ syntax: 'typescript' }),
    [`${SWC_LIBRARY_PATTERN}\\.(js|tsx)$`]: createSwcTransform({ syntax: 'typescript', tsx: true }),
    // These are Metro's caller options, so the tests run the React Compiler's output as a phone does.
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes', supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|gifted-charts-core|@gorhom))',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  moduleNameMapper,
});

module.exports = {
  testTimeout: 30_000,
  projects: [...['unit', 'server'].map(createNodeProject), ...['ios', 'android'].map(createNativeProject)],
};
