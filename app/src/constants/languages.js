/** Each is named in its own words, so that it can be found from the other. */
export const LANGUAGE_OPTIONS = [
  { value: 'sw', label: 'Kiswahili' },
  { value: 'en', label: 'English' },
];
