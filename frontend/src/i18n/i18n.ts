// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { mapValues } from 'es-toolkit';
import { createInstance } from 'i18next';
import * as common from './locales/common.ts';
import * as company from './locales/company.ts';
import * as dashboard from './locales/dashboard.ts';
import * as hours from './locales/hours.ts';
import * as invoices from './locales/invoices.ts';
import * as production from './locales/production.ts';
import * as session from './locales/session.ts';
import * as settings from './locales/settings.ts';
import * as setup from './locales/setup.ts';
import * as sync from './locales/sync.ts';
import * as today from './locales/today.ts';

const features = {
  common,
  company,
  dashboard,
  hours,
  invoices,
  production,
  session,
  settings,
  setup,
  sync,
  today,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof features]: (typeof features)[Feature]['en'] } };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: {
    nl: { translation: mapValues(features, ({ nl }) => nl) },
    en: { translation: mapValues(features, ({ en }) => en) },
  },
  lng: 'nl',
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});
