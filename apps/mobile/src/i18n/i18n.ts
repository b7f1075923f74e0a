import type { Language } from '@parliament/minutes/backend';
import { createInstance } from 'i18next';
import mapValues from 'lodash/mapValues.js';
import { Platform } from 'react-native';
import { deviceLanguages } from './device-languages';
import alerts from './strings/alerts';
import archive from './strings/archive';
import common from './strings/common';
import exchange from './strings/exchange';
import keywords from './strings/keywords';
import meeting from './strings/meeting';
import settings from './strings/settings';
import speakers from './strings/speakers';
import summary from './strings/summary';
import timeline from './strings/timeline';

const strings = {
  common,
  timeline,
  speakers,
  keywords,
  meeting,
  exchange,
  archive,
  summary,
  settings,
  alerts,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof strings]: (typeof strings)[Name]['en'] };
  }
}

const preferred = deviceLanguages.find((tag) => /^(ja|en)\b/.test(tag));
export const language: Language = preferred?.startsWith('ja') ? 'ja' : 'en';
// A browser picks its voice and its kanji forms by this.
if (Platform.OS === 'web') document.documentElement.lang = language;

const i18n = createInstance();
void i18n.init({
  lng: language,
  resources: { [language]: mapValues(strings, language) },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The language is fixed for a run, so this serves components and stores alike. */
export const t = i18n.getFixedT(language, Object.keys(strings) as ['common', ...(keyof typeof strings)[]]);
