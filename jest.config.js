const ESM_PACKAGES = [
  '@exodus/bytes',
  '@noble',
  'birpc',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'postal-mime',
  'standard-navigation',
];
const REACT_NATIVE_PACKAGES = ['@?react-native', '@?expo', '@shopify', 'lucide'];

const transformIgnorePatterns = [
  `/node_modules/(?!${[...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')})`,
];

const createScreenProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  transformIgnorePatterns,
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    // Metro loads this source. Babel cannot make worklets of the compiled build's callbacks.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFilesAfterEnv: ['<rootDir>/test/setup/screen-environment.ts'],
});

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      resolver: '<rootDir>/test/setup/phone-restrictions-resolver.js',
      setupFiles: ['<rootDir>/dev/node/phone-restrictions.ts'],
      transformIgnorePatterns,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
