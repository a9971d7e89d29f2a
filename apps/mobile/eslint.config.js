const expoConfig = require('eslint-config-expo/flat')
const jestPlugin = require('eslint-plugin-jest')
const { defineConfig, globalIgnores } = require('eslint/config')

const JEST_FILES = ['**/*.test.{ts,tsx}', 'test/**']

const DEV_IMPORTS = ['**/dev/**', '**/test/**']
const UI_IMPORTS = ['**/screens/**', '**/components/**', '**/navigation/**']
const FRAMEWORK_IMPORTS = ['react', 'react-*', 'expo', 'expo-*', '@expo/*']

const restrictImports = (files, patterns) => ({
  files,
  ignores: JEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [...DEV_IMPORTS, ...patterns] },
    ],
  },
})

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and the rules parse every imported package.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },

  // Imports point one way: screens, store, database and api, domain.
  restrictImports(['index.tsx', 'src/**'], []),
  restrictImports(['src/components/**'], ['**/screens/**']),
  restrictImports(['src/store/**', 'src/services/**'], UI_IMPORTS),
  restrictImports(['src/api/**'], [...UI_IMPORTS, '**/store/**']),
  restrictImports(
    ['src/database/**'],
    [...UI_IMPORTS, ...FRAMEWORK_IMPORTS, '**/store/**']
  ),
  restrictImports(
    ['src/domain/**'],
    [
      ...UI_IMPORTS,
      ...FRAMEWORK_IMPORTS,
      '**/store/**',
      '**/database/**',
      '**/services/**',
      '**/api/**',
      'drizzle-orm',
    ]
  ),
  {
    files: ['index.tsx', 'src/**'],
    ignores: [...JEST_FILES, 'src/domain/intl.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development code belongs in dev/.' },
        { name: 'Intl', message: 'Intl calls belong in domain/intl.ts.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
        ].map((member) => ({ ...member, message: 'Hermes lacks it.' })),
      ],
    },
  },
  {
    files: JEST_FILES,
    ...jestPlugin.configs['flat/recommended'],
    rules: {
      ...jestPlugin.configs['flat/recommended'].rules,
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect', 'expect*'] },
      ],
      // jest.mock factories cannot use import declarations.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  // Playwright fixtures call a parameter named `use`, which is not a hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
])
