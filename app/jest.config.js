const preset = require('jest-expo/jest-preset');

const [, ...neverTransformed] = preset.transformIgnorePatterns;
const needTransforming = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'jotai',
  'i18next',
  'lucide-react-native',
  'sonner-native',
];

const [babel, babelOptions] = preset.transform['\\.[jt]sx?$'];
// Jest cannot run import(), which loads the desk.
const transformer = [babel, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }];

module.exports = {
  preset: 'jest-expo',
  testEnvironment: '<rootDir>/test/setup/environment.js',
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx,ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/network.js', '<rootDir>/test/setup/native-modules.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
  transformIgnorePatterns: [`/node_modules/(?!${needTransforming.join('|')})`, ...neverTransformed],
  // The first screen test compiles the router and every route.
  testTimeout: 120_000,
};
