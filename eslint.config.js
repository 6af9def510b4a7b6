import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import globals from 'globals';
import app from './app/eslint.config.js';

const forbidImports = (target, from) => ({
  target,
  from,
  message: 'Imports point one way: app → core ← server.',
});

export default [
  { ignores: ['data/', 'dev/data/', 'screenshots/'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['app/node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.js', '.jsx', '.json'] }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            forbidImports('./core', [
              './server',
              './app',
              './dev',
              './test',
              './bench',
              './node_modules',
            ]),
            forbidImports('./app', ['./server', './dev', './test', './bench']),
            forbidImports('./server', ['./app', './dev', './test', './bench']),
          ],
        },
      ],
    },
  },
  {
    ignores: ['core/**', 'app/**'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  {
    files: ['server/*/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^\\.\\./[a-z]+/(?!([a-z]+/)?index\\.js$)',
              message: 'Features call each other through their index.js.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [
      'dev/preview/**',
      'dev/page/**',
      'test/browser/**',
      'server/pages/public/**',
    ],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['dev/**/*.jsx'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      'no-unused-vars': [
        'error',
        { varsIgnorePattern: '^[A-Z][a-z]', argsIgnorePattern: '^[A-Z]' },
      ],
    },
  },
  ...app.map(part => ({ ...part, basePath: 'app' })),
];
