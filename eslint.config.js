import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = '**/*.test.js';
const COLOR_LITERAL_PATTERN = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i';
const TEXT_PROPS = [
  'aria-label',
  'accessibilityHint',
  'accessibilityLabel',
  'actionLabel',
  'cancelLabel',
  'caption',
  'confirmLabel',
  'hint',
  'label',
  'message',
  'placeholder',
  'text',
  'title',
];

// An import by package name resolves to the workspace's link in node_modules.
function forbidImports(target, directories, message) {
  const from = [directories]
    .flat()
    .flatMap(directory => [directory, `node_modules/@toran/${directory}`]);
  return { target, from, message };
}

const IMPORT_ZONES = [
  forbidImports(
    ['domain', 'functions', 'mobile'],
    ['dev', 'e2e', 'bench'],
    'Production code must not import development code.'
  ),
  forbidImports('domain', ['functions', 'mobile'], 'The domain depends on no other workspace.'),
  forbidImports('functions', 'mobile', 'The server shares code with the app through domain/.'),
  forbidImports('mobile', 'functions', 'The app shares code with the server through domain/.'),
  forbidImports(
    'mobile/src/services',
    ['mobile/src/screens', 'mobile/src/components', 'mobile/src/hooks'],
    'Imports run from screens to hooks to services.'
  ),
  forbidImports(
    ['mobile/src/hooks', 'mobile/src/components'],
    'mobile/src/screens',
    'Hooks and shared components must not import screens.'
  ),
];

const SERVER_ONLY_IMPORTS = {
  group: [
    'astronomy-engine',
    'libphonenumber-js',
    '@toran/domain/moonSign',
    '@toran/domain/phoneNumber',
  ],
  message: 'This module is too large for the app bundle; call the server.',
};
const FIREBASE_IMPORTS = {
  group: ['firebase/*'],
  message: 'Screens and components reach Firebase through hooks and services.',
};

const ENVIRONMENT_BRANCHES = [
  {
    selector: 'Identifier[name="__DEV__"]',
    message: 'Pass the difference in from the entry point.',
  },
  {
    selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
    message: 'Pass browser equivalents in from dev/app.',
  },
];
const LITERAL_TEXT_PROPS = {
  selector: `JSXAttribute[name.name=/^(${TEXT_PROPS.join('|')})$/] > Literal[value=/[a-z]/i]`,
  message: 'Put text that users see in the catalogs.',
};
const COLOR_LITERALS = {
  selector: `Literal[value=${COLOR_LITERAL_PATTERN}]`,
  message: 'Use a color token from styles/theme.js.',
};

export default defineConfig([
  globalIgnores(['build/', '**/output/', '**/.expo/', '{mobile,dev}/{android,ios}/']),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { noInlineConfig: true },
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These parse every imported package, which makes linting several times slower.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: ['mobile/src/**', 'dev/app/**', 'domain/src/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['domain/**', 'functions/**', 'scripts/**', 'bench/**', 'e2e/**', 'dev/**/*.test.js'],
    // Vitest helpers such as useTestBackend are not React hooks.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  // The tile generator has its own package.json, which `npm ci` does not install.
  { files: ['scripts/tiles/**'], rules: { 'import/no-unresolved': 'off' } },
  { files: [`mobile/${TEST_FILES}`, 'dev/testing/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{domain,functions,mobile}/**/*.js'],
    ignores: [TEST_FILES],
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['mobile/src/**/*.js'],
    ignores: [TEST_FILES],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-imports': ['error', { patterns: [SERVER_ONLY_IMPORTS] }],
      'no-restricted-syntax': [
        'error',
        ...ENVIRONMENT_BRANCHES,
        LITERAL_TEXT_PROPS,
        COLOR_LITERALS,
      ],
    },
  },
  {
    files: ['mobile/src/{screens,components}/**/*.js'],
    ignores: [TEST_FILES],
    rules: {
      'no-restricted-imports': ['error', { patterns: [SERVER_ONLY_IMPORTS, FIREBASE_IMPORTS] }],
    },
  },
  {
    files: ['mobile/src/styles/theme.js'],
    rules: { 'no-restricted-syntax': ['error', ...ENVIRONMENT_BRANCHES] },
  },
]);
