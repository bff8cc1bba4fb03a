const [nodeProject] = require('./jest.config').projects;

module.exports = {
  ...nodeProject,
  displayName: 'e2e',
  testMatch: ['<rootDir>/test/e2e/**/*.e2e.ts'],
  // The default pattern omits .mjs, which birpc ships.
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  testTimeout: 180_000,
  maxWorkers: 1,
  globalSetup: '<rootDir>/test/e2e/support/global-setup.ts',
  globalTeardown: '<rootDir>/test/e2e/support/global-teardown.ts',
};
