const onPhone = (platform, folders) => ({
  preset: `jest-expo/${platform}`,
  testMatch: folders.map((folder) => `<rootDir>/tests/${folder}/*.test.js`),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhone.js'],
});

module.exports = {
  // The other folders hold nothing that differs by platform.
  projects: [onPhone('ios', ['app', 'notifier']), onPhone('android', ['*'])],
  testTimeout: 120_000,
};
