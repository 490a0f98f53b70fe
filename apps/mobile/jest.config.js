// Far from India, so that code which reads the phone's zone fails.
process.env.TZ = 'America/Los_Angeles';

const NEED_BABEL =
  '(jest-)?react-native|@react-native|expo|@expo|lucide-react-native|standard-navigation';

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/src/test/native-modules.tsx'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${NEED_BABEL})`],
  })),
};
