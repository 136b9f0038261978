/** Libraries that ship as ES modules, or untranspiled. */
const TRANSPILED = [
  '@?react-native',
  '@?expo',
  '@reduxjs',
  '@noble',
  '@nodable',
  '@shopify',
  'immer',
  'p-limit',
  'yocto-queue',
  'react-redux',
  'standard-navigation',
];

const project = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = transform['\\.[jt]sx?$'];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test', '<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The fakes replace files that these packages don't export.
      '^(expo-(?:asset|file-system|linking)/(?:build|mocks|src)/.*)$': '<rootDir>/../../node_modules/$1',
    },
    transform: {
      '\\.(pack|djvu|pdf|ttf|zip)$': '<rootDir>/test/phone/asset-transformer.js',
      '\\.[jt]sx?$': ['babel-jest', { ...babelOptions, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED.join('|')})`],
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
