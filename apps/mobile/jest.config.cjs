const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');
const path = require('node:path');

/** Packages that ship only as ES modules, besides those that the preset knows of. */
const ES_MODULES = 'p-limit|yocto-queue|quick-lru|@exodus/bytes';

const SCRIPTS = '\\.[jt]sx?$';
/** Expo turns the compiler on only in Metro, and screens are to be tested as they ship. */
const REACT_COMPILER = ['babel-plugin-react-compiler', { sources: [path.join(__dirname, 'src')] }];

function project({ watchPlugins, transformIgnorePatterns: [packages, ...others], ...preset }) {
  const [babelJest, options] = preset.transform[SCRIPTS];
  return {
    ...preset,
    transform: {
      ...preset.transform,
      [SCRIPTS]: [babelJest, { ...options, plugins: [REACT_COMPILER] }],
    },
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
