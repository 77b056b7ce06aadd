const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship code which Jest cannot run as it is. */
const COMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'ky',
  'immer',
  'react-redux',
  '@reduxjs/toolkit',
];

function project(platform) {
  const babel = [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
  ];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!(${COMPILED.join('|')}))`,
      ...transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // With a cold cache, the first test also compiles the whole app.
  testTimeout: 300_000,
  maxWorkers: 2,
};
