import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { formatNumber, formatTzs } from '#core/money.js';
import { formatPhone } from '#core/phones.js';
import en from './en';
import sw from './sw';

const STORAGE_KEY = 'language';

const deviceLanguage = () =>
  /^sw\b/.test(Intl.DateTimeFormat().resolvedOptions().locale) ? 'sw' : 'en';

const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then tells one from many, which is all both languages need.
i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, sw: { translation: sw } },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

const unbroken = format => value => format(value).replace(/ /g, '\u00a0');

i18n.services.formatter.add('tzs', unbroken(formatTzs));
i18n.services.formatter.add('phone', unbroken(formatPhone));
i18n.services.formatter.add('number', formatNumber);

export const setLanguage = async language => {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
};

export const restoreLanguage = async () => {
  const language = await AsyncStorage.getItem(STORAGE_KEY);
  if (language) await i18n.changeLanguage(language);
};

export const useLanguage = () => useTranslation().i18n.language;

export default i18n;
