const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  setupFiles: ['<rootDir>/test/setup.js'],
  testMatch: ['<rootDir>/{src,dev,test,tools}/**/*.test.{ts,tsx}'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|immer|react-redux|@reduxjs))',
  ],
});

module.exports = { projects: ['ios', 'android'].map(createProject) };
