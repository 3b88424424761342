function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['expo/internal/babel-preset'],
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
    // These packages ship code that Node cannot run as it is.
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@reduxjs|react-redux|immer|uuid))',
    ],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.tsx'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
