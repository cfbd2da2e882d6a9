const TESTS = '<rootDir>/src/__tests__';

/** Packages that give React Native their sources or ES modules, which Jest must compile first. */
const UNCOMPILED = [
  ...['@?react-native', '@?expo', 'standard-navigation', 'lucide'],
  ...['immer', 'i18n-js', 'make-plural', 'bignumber'],
];

const common = {
  roots: ['<rootDir>/src'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  setupFilesAfterEnv: [`${TESTS}/support/seed.ts`],
};

const inNode = {
  ...common,
  transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
};

const onPlatform = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`${TESTS}/**/*.test.tsx`],
  setupFilesAfterEnv: [...common.setupFilesAfterEnv, `${TESTS}/support/setUpScreens.ts`],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', platform },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = {
  // No test measures time. This only ends one that hangs, and leaves room for a busy machine.
  testTimeout: 180_000,
  projects: [
    {
      ...inNode,
      displayName: 'unit',
      testMatch: [`${TESTS}/**/*.test.ts`],
      testPathIgnorePatterns: ['/__tests__/e2e/'],
    },
    onPlatform('ios'),
    onPlatform('android'),
    {
      ...inNode,
      displayName: 'e2e',
      testMatch: [`${TESTS}/e2e/**/*.test.ts`],
      setupFilesAfterEnv: [...common.setupFilesAfterEnv, `${TESTS}/e2e/support/setUp.ts`],
    },
  ],
};
