import path from 'node:path';
import { Eta } from 'eta';
import {
  ENTRY_WORDS,
  NOT_PROVED,
  TOTAL_HINTS,
  TOTAL_WORDS,
} from '#core/ledger/words.js';
import { formatNumber, formatTzs } from '#core/money.js';
import { regionName } from '#core/regions.js';
import { formatDate, formatDateTime } from '../documents/index.js';
import { ASSETS_VERSION } from './assets.js';
import { WORDS } from './words.js';

// `<%= %>` escapes what it prints. `<%~ %>` does not, and is only ever given another view.
const eta = new Eta({
  views: path.join(import.meta.dirname, 'views'),
  cache: true,
  rmWhitespace: true,
  functionHeader: 'const { words, show, link } = it;',
});

const showIn = language => ({
  tzs: formatTzs,
  number: formatNumber,
  date: moment => formatDate(moment, language),
  time: moment => formatDateTime(moment, language),
  region: code => regionName(code, language),
  entry: type => ENTRY_WORDS[type][language],
  total: field => TOTAL_WORDS[field][language],
  hint: field => TOTAL_HINTS[field][language],
});

/** The HTML of one of `views/`. */
export function render(settings, language, view, content) {
  const { PUBLIC_URL, APP_DOWNLOAD_URL, SUPPORT_CONTACT } = settings;
  // Links have no host, so a page works under whatever name it was reached by.
  const root = new URL(PUBLIC_URL).pathname.replace(/\/$/, '');
  return eta.render(view, {
    ...content,
    language,
    words: { ...WORDS[language], notProved: NOT_PROVED[language] },
    show: showIn(language),
    link: {
      to: route => root + route,
      page: (route, query) =>
        `${root}${route}?${new URLSearchParams({ lang: language, ...query })}`,
      asset: name => `${root}/assets/${name}?v=${ASSETS_VERSION}`,
    },
    downloadUrl: APP_DOWNLOAD_URL,
    supportContact: SUPPORT_CONTACT,
  });
}
