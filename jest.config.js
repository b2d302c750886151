const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests', '<rootDir>/app', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['<rootDir>/tests/support/nativeModuleMocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/resetState.ts'],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a run with a cold cache transforms every route.
  testTimeout: 120_000,
};
