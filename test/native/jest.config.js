module.exports = {
  ...require('../../jest.config'),
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  globalSetup: '<rootDir>/test/native/support/prebuild.js',
  globalTeardown: '<rootDir>/test/native/support/clean-up.js',
};
