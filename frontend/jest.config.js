// Jest runs only what needs a phone's module resolution and Expo's Babel preset: the *.test.tsx files.
const on = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`**/*.${platform}.test.tsx`, '**/*.phone.test.tsx'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|expo|@formatjs|@bacons|standard-navigation|d3-|internmap|quick-lru))',
    '/react-native-(reanimated|worklets)/plugin/',
    '/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@gyd/domain/(.*)$': '<rootDir>/../domain/$1',
    '/airportLines$': '<rootDir>/../testing/handset/noAirports.ts',
  },
});

module.exports = { testTimeout: 400_000, projects: [on('ios'), on('android')] };
