const reactNative = require('@react-native/eslint-config/flat');

const onPhones = { message: 'A browser has this, and Hermes does not.' };

const forbidImports = (files, ignores, regex) => ({
  files,
  ignores,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex,
            message:
              'What features share lives in components/shared, hooks or utils.',
          },
        ],
      },
    ],
  },
});

module.exports = [
  // Its Flow and TypeScript parts, which bring their own parsers, have nothing to read here.
  ...reactNative.filter(part => !part.languageOptions?.parser),
  {
    settings: { react: { version: require('react/package.json').version } },
    rules: {
      // Navigators and lists take render functions as props.
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'no-restricted-globals': ['error', { name: 'document', ...onPhones }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', ...onPhones },
        ...[
          'DisplayNames',
          'ListFormat',
          'Locale',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
        ].map(property => ({ object: 'Intl', property, ...onPhones })),
      ],
    },
  },
  forbidImports(['src/**'], ['src/routes/**'], '/(screens|__tests__)/'),
  // A feature may show another's tab, and nothing else of its screens.
  forbidImports(
    ['src/screens/**'],
    [],
    '^\\.\\./\\w+/(?!use\\w+Tab$)|/__tests__/',
  ),
  {
    files: ['__tests__/**'],
    languageOptions: { globals: require('globals').jest },
  },
];
