import type { Catalogue } from './catalogue.ts';

export const accountRefusals = {
  wrong_login: {
    status: 401,
    nl: 'Het e-mailadres of het wachtwoord klopt niet.',
    en: 'The e-mail address or the password is not right.',
  },
  wrong_code: {
    status: 401,
    nl: 'Deze code klopt niet of is verlopen.',
    en: 'This code is wrong or has expired.',
  },
} as const satisfies Catalogue;
