const { availableParallelism } = require('node:os');

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // The `.test.ts` files need no React Native, and run under Vitest.
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/src/testing/native-mocks.ts',
      '<rootDir>/src/testing/device-mocks.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/src/testing/steady-time.ts'],
    // These are published only as ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@noble|@sentry|'),
    ),
  };
};

// The first screen of a run waits for Babel to compile the whole app.
module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  maxWorkers: availableParallelism() > 3 ? 3 : 2,
};
