const { availableParallelism } = require('node:os');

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

// Reading a global inside Jest's vm context calls into C++. These are read in inner loops.
const sandboxInjectedGlobals = ['Array', 'Error', 'Math', 'Object', 'Symbol', 'Uint8Array'];

/** Compiles as Metro does for Hermes. Without `engine`, Babel also lowers classes and loops. */
const createTransform = (platform) => ({
  '\\.[jt]sx?$': [
    'babel-jest',
    { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } },
  ],
});

const createScreenProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  transform: createTransform(platform),
  transformIgnorePatterns,
  sandboxInjectedGlobals,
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
  // With a cold cache, a test also waits for Babel to transform the modules that it loads lazily.
  testTimeout: 120_000,
  // The default leaves one core unused. Each worker holds over 1 GB, hence the upper bound.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: createTransform('ios'),
      resolver: '<rootDir>/test/setup/phone-restrictions-resolver.js',
      setupFiles: [
        '<rootDir>/dev/node/phone-restrictions.ts',
        '<rootDir>/test/setup/default-locale.ts',
      ],
      transformIgnorePatterns,
      sandboxInjectedGlobals,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
