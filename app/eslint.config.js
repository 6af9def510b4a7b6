const reactNative = require('@react-native/eslint-config/flat');

const onPhones = { message: 'A browser has this, and Hermes does not.' };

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
  {
    files: ['__tests__/**'],
    languageOptions: { globals: require('globals').jest },
  },
];
