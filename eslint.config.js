const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'e2e/**'];

/** For each directory under src/, the ones that it must not import. */
const FORBIDDEN_IMPORTS = {
  navigation: ['adapters'],
  screens: ['adapters', 'navigation', 'services', 'database'],
  components: ['adapters', 'navigation', 'screens', 'services', 'database'],
  state: ['adapters', 'navigation', 'screens', 'components'],
  services: ['adapters', 'navigation', 'screens', 'components', 'state'],
  adapters: ['navigation', 'screens', 'components', 'state', 'services', 'database'],
  database: ['adapters', 'navigation', 'screens', 'components', 'state', 'services'],
  lib: ['adapters', 'navigation', 'screens', 'components', 'state', 'services', 'database'],
  platform: ['adapters', 'navigation', 'screens', 'components', 'state', 'services', 'database'],
};
const LAYERS_WITHOUT_REACT = ['services', 'database', 'lib'];
const DEVELOPMENT_IMPORTS = {
  group: ['@dev/*', '**/dev/*', 'node:*'],
  message: 'The phone has no such module.',
};

const FLASH_LIST_IMPORT = {
  name: '@shopify/flash-list',
  message: 'Use RecyclingList, which sets the props that every list needs on a phone.',
};

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { property: 'toBase64' },
  { property: 'toHex' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

function createLayerConfig([layer, forbiddenLayers]) {
  const patterns = [
    DEVELOPMENT_IMPORTS,
    {
      regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})/`,
      allowTypeImports: true,
      message: `src/${layer} must not depend on that layer.`,
    },
  ];
  if (LAYERS_WITHOUT_REACT.includes(layer)) {
    patterns.push({ regex: '^(react|expo)', message: `src/${layer} also runs without React Native.` });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'dev/public',
    '.data',
    'artifacts',
    'server',
    'ios',
    'android',
    'src/lib/api/generated',
  ]),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      // The type checker covers these, and they parse every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-empty': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(png|jpg|mp4|webm|ttf|tflite|wasm)$'] },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Asynchronous interfaces have synchronous implementations, whose exceptions must become rejections.
      '@typescript-eslint/require-await': 'off',
      // Services are closures, so their methods do not use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'WebAssembly'],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: 'Hermes does not have it.' })),
      ],
    },
  },
  Object.entries(FORBIDDEN_IMPORTS).map(createLayerConfig),
  {
    files: ['src/**'],
    ignores: ['src/screens/shared/RecyclingList.tsx'],
    // The core rule, because a second use of the TypeScript rule would replace the layers' patterns.
    rules: { 'no-restricted-imports': ['error', FLASH_LIST_IMPORT] },
  },
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
