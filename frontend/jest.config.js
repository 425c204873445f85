/** Packages that ship only as ES modules or untranspiled, so Babel must see them. */
const UNTRANSPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|color|immer|react-redux|@reduxjs/toolkit|nanoid|standard-navigation';

export default {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    rootDir: import.meta.dirname,
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/native-modules.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED})`,
      '/node_modules/react-native-reanimated/plugin/',
    ],
  })),
};
