// A zone west of UTC with daylight saving time exposes code that confuses local and UTC dates.
process.env.TZ = 'America/New_York';

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/fastCheck.ts'],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    // The presets would otherwise report the Node project's snapshots as obsolete.
    modulePathIgnorePatterns: [...sharedOptions.modulePathIgnorePatterns, '/__snapshots__/'],
    setupFiles: ['<rootDir>/test/setup/nativeLibraries.ts', '<rootDir>/src/i18n/i18n.ts'],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The first render in a test file also compiles the lazily loaded React Native modules.
  testTimeout: 120_000,
  // A worker otherwise grows to 2 GB, and takes longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '512MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      // Babel rewrites `process.env.EXPO_PUBLIC_*` to import an ES module from expo.
      transformIgnorePatterns: ['/node_modules/(?!expo/)'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/'],
    },
    {
      ...sharedOptions,
      displayName: 'server',
      testMatch: ['<rootDir>/server/**/*.test.ts'],
      globalSetup: '<rootDir>/server/test/checkPostgres.ts',
      // jose is published only as an ES module.
      transformIgnorePatterns: ['/node_modules/(?!jose/)'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
