const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

/** Packages that ship only as ES modules, besides those that the preset knows of. */
const ES_MODULES = 'p-limit|yocto-queue|quick-lru|gifted-charts-core|@shopify/flash-list';

function project({ watchPlugins, transformIgnorePatterns: [packages, ...others], ...preset }) {
  return {
    ...preset,
    testMatch: [
      '<rootDir>/test/*.test.tsx',
      `<rootDir>/test/${preset.haste.defaultPlatform}/*.test.tsx`,
    ],
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ES_MODULES}|`), ...others],
    // React Native's own networking is native code, so requests go out through Node's.
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(project),
  globalSetup: './test/support/before-all.cjs',
  globalTeardown: './test/support/after-all.cjs',
  testTimeout: 300_000,
};
