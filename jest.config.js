const expoPreset = require('jest-expo/android/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

/** It ships only ES modules, which Jest has to convert. */
const ESM_ONLY = '@noble/hashes';

const appFolders = ['__tests__', 'modules', 'src/(components|hooks|navigation|platform|screens)'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      moduleNameMapper,
      testRegex: '/__tests__/.*\\.test\\.ts$',
      testPathIgnorePatterns: ['/node_modules/', ...appFolders.map((dir) => `<rootDir>/${dir}/`)],
      transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY})`],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: [
              '@babel/plugin-transform-dynamic-import',
              '@babel/plugin-transform-modules-commonjs',
            ],
          },
        ],
      },
    },
    {
      displayName: 'android',
      preset: 'jest-expo/android',
      moduleNameMapper,
      testMatch: appFolders.map((dir) => `<rootDir>/${dir}/**/*.test.ts?(x)`),
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ESM_ONLY}|`),
      ),
      transform: { '\\.(bin|css)$': 'jest-expo/src/preset/assetFileTransformer.js' },
    },
  ],
};
