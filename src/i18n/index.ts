// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { init } from 'i18next';

import { common, errors, occasions, regions, tabs, unitLabels, units } from './en/common';
import { fruits, shopUnit } from './en/fruits';
import { platters, templates } from './en/platters';
import { prep, print } from './en/prep';
import { about, data, settings } from './en/settings';
import { shopping } from './en/shopping';
import { event, studio, swap, trim } from './en/studio';

const translation = {
  common,
  errors,
  occasions,
  regions,
  tabs,
  unitLabels,
  units,
  platters,
  templates,
  studio,
  event,
  swap,
  trim,
  fruits,
  shopUnit,
  shopping,
  prep,
  print,
  settings,
  data,
  about,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export function initializeI18n(): void {
  init({
    lng: 'en',
    resources: { en: { translation } },
    initAsync: false,
    // React Native renders strings as text, and the printed documents escape them.
    interpolation: { escapeValue: false },
  });
}
