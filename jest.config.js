const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const createNodeProject = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: { '\\.tsx?$': '@swc/jest' },
  moduleNameMapper,
});

module.exports = { testTimeout: 30_000, projects: ['unit', 'server'].map(createNodeProject) };
