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
  no_company: {
    status: 403,
    nl: 'Je hoort nog niet bij een bedrijf.',
    en: 'You do not belong to a company yet.',
  },
  has_company: { status: 409, nl: 'Je hoort al bij een bedrijf.', en: 'You already belong to a company.' },
  active_elsewhere: {
    status: 409,
    nl: 'Je bent nog actief bij een ander bedrijf. Vraag die eigenaar om je uit dienst te melden.',
    en: 'You are still active in another company. Ask its owner to deactivate you.',
  },
  wrong_password: {
    status: 422,
    nl: 'Dit is niet je huidige wachtwoord.',
    en: 'This is not your current password.',
  },
  too_many_sign_ins: {
    status: 429,
    nl: 'Te veel pogingen. Probeer het over een kwartier opnieuw.',
    en: 'Too many tries. Try again in 15 minutes.',
  },
  too_many_codes: {
    status: 429,
    nl: 'Er zijn al 5 codes naar dit adres gestuurd. Probeer het over een uur opnieuw.',
    en: 'Five codes have already gone to this address. Try again in an hour.',
  },
} as const satisfies Catalogue;
