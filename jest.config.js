const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testEnvironment: '<rootDir>/test/environment.js',
  setupFiles: ['<rootDir>/test/setup.js'],
  testMatch: ['<rootDir>/{src,dev,test,tools}/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|immer|react-redux|@reduxjs))',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first whole-App test of a file also transforms React Native's lazily loaded modules.
  testTimeout: 180_000,
};
