const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' };
const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/share-viewer'];

/** Dependencies that are published only as ES modules, which Jest must compile. */
const ESM_PACKAGES = 'uuid|mime|client-zip|@noble|@litertjs';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      roots,
      moduleNameMapper,
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES})/)`],
    },
    {
      displayName: 'components',
      roots,
      moduleNameMapper,
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transformIgnorePatterns: [
        `/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|${ESM_PACKAGES}))`,
      ],
    },
  ],
};
