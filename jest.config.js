const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

function createProject(displayName, preset, testPattern) {
  // Jest accepts watch plugins only at the top level.
  const { watchPlugins, ...projectPreset } = preset;
  return {
    ...projectPreset,
    displayName,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: [`**/${testPattern}`],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.ts'],
  };
}

module.exports = {
  // The first render in a test file transforms React Native's lazily required modules.
  testTimeout: 60_000,
  // The default leaves one core idle, which halves the speed on two.
  maxWorkers: 2,
  projects: [
    createProject('ios', iosPreset, '*.test.{ts,tsx}'),
    // Logic tests (.test.ts) do not depend on the platform, so they run once.
    createProject('android', androidPreset, '*.test.tsx'),
  ],
};
