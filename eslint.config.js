const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

const NODE_IMPORTS = { group: ['node:*'], message: 'The phone has no Node modules.' };
const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|bench)/',
  message: 'Only an entry point or a test imports development code.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@react-native|@tanstack|@op-engineering)',
  message: 'The core is plain TypeScript. Use a port.',
};

/** Forbids imports from `directories` of src, and `extraPatterns`, in `files`. */
function restrictImports(files, directories, extraPatterns = []) {
  const layerImports = {
    regex: `^(\\.\\.?/)+(${directories.join('|')})(/|$)`,
    message: 'Imports run one way: app, features, ui, services, core.',
  };
  const patterns = [NODE_IMPORTS, DEVELOPMENT_IMPORTS, layerImports, ...extraPatterns];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const CORE_FORBIDDEN_DIRECTORIES = ['native', 'app', 'features', 'ui', 'services'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'dev/.data/']),
  expoConfig,
  {
    rules: {
      // tsc checks these, and the rules parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'Buffer', message: 'Hermes has no Buffer. Use Uint8Array and the encoding port.' },
        { name: 'Blob', message: "React Native's Blob rejects typed arrays." },
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'All traffic goes through the TLS and HTTP ports, which tests observe.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'parse', message: 'Hermes misreads mail dates.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'The app runs on phones only. The preview hands in stand-ins.',
        },
      ],
    },
  },
  restrictImports(['src/native/**'], ['app', 'features']),
  restrictImports(['src/*.{ts,tsx}', 'src/app/**'], ['native']),
  restrictImports(['src/features/**'], ['native', 'app']),
  restrictImports(['src/ui/**'], ['native', 'app', 'features']),
  restrictImports(['src/services/**'], ['native', 'app', 'features', 'ui']),
  restrictImports(['src/core/**'], CORE_FORBIDDEN_DIRECTORIES, [FRAMEWORK_IMPORTS]),
  restrictImports(
    ['src/core/{imap,mbox,mime,html}/**'],
    [...CORE_FORBIDDEN_DIRECTORIES, 'archive', 'storage', 'vault'],
    [FRAMEWORK_IMPORTS],
  ),
]);
