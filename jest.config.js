const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'crypto-es',
  'standard-navigation',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/src/__tests__/helpers/environment.js',
    resolver: '<rootDir>/src/__tests__/helpers/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/src/__tests__/helpers/setup.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'], ...transform },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})(?!.*\\.mjs$)`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  workerIdleMemoryLimit: '2GB',
  testTimeout: 300_000,
};
