// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { activity } from './activity';
import { assignments } from './assignments';
import { backup } from './backup';
import { badges } from './badges';
import { bible } from './bible';
import { chatReports } from './chatReports';
import { common } from './common';
import { congregation } from './congregation';
import { goals } from './goals';
import { lock } from './lock';
import { privacy } from './privacy';
import { reminders } from './reminders';
import { reports } from './reports';
import { roster } from './roster';
import { settings } from './settings';
import { storage } from './storage';
import { territories } from './territories';
import { visits } from './visits';
import { witnessing } from './witnessing';
import { yearReview } from './yearReview';

const catalogue = {
  activity,
  assignments,
  backup,
  badges,
  bible,
  chatReports,
  common,
  congregation,
  goals,
  lock,
  privacy,
  reminders,
  reports,
  roster,
  settings,
  storage,
  territories,
  visits,
  witnessing,
  yearReview,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof catalogue };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: catalogue } },
  initAsync: false,
  showSupportNotice: false,
  // The result is plain text. HTML output escapes it where it is inserted.
  interpolation: { escapeValue: false },
});

// i18next's own formatter builds and keeps an `Intl.NumberFormat` for each distinct set of values, and passes
// the values to it as options. On Hermes each one is a slow native call.
const numberFormatter = new Intl.NumberFormat('en');
i18n.services.formatter!.add('number', (value) => numberFormatter.format(value));

export const t = i18n.t;
