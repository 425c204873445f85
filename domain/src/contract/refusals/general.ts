import type { Catalogue } from './catalogue.ts';

export const generalRefusals = {
  not_json: { status: 400, nl: 'Het verzoek is geen geldige JSON.', en: 'The request is not valid JSON.' },
  too_large: { status: 413, nl: 'Het verzoek is groter dan 1 MB.', en: 'The request is larger than 1 MB.' },
  unauthorized: { status: 401, nl: 'Log opnieuw in.', en: 'Sign in again.' },
  forbidden: {
    status: 403,
    nl: 'Je hebt hier geen rechten voor. Vraag het de eigenaar.',
    en: 'You do not have permission for this. Ask the owner.',
  },
  not_your_location: {
    status: 403,
    nl: 'Je bent geen ploegleider op deze locatie.',
    en: 'You are not a team leader at this location.',
  },
  not_found: {
    status: 404,
    nl: 'Dit bestaat niet, of niet meer.',
    en: 'This does not exist, or no longer does.',
  },
  stale: {
    status: 409,
    nl: 'Iemand heeft dit later gewijzigd. Die wijziging blijft staan.',
    en: 'Someone changed this later. Their change stands.',
  },
  deleted: { status: 409, nl: 'Dit is inmiddels verwijderd.', en: 'This has since been deleted.' },
  invoiced: {
    status: 409,
    nl: 'Deze partij is gefactureerd. Wijzigen kan pas na een creditfactuur.',
    en: 'This batch has been invoiced. It can change only after a correction invoice.',
  },
  invalid: { status: 422, nl: 'Controleer de invoer. {problems}', en: 'Check the input. {problems}' },
  bad_cursor: {
    status: 422,
    nl: 'Deze cursor komt niet van de server.',
    en: 'This cursor did not come from the server.',
  },
  date_too_late: {
    status: 422,
    nl: 'De datum mag niet na morgen liggen.',
    en: 'The date cannot be after tomorrow.',
  },
  clock_ahead: {
    status: 422,
    nl: 'Dit tijdstip ligt in de toekomst. Controleer de klok van de telefoon.',
    en: "This time is in the future. Check the phone's clock.",
  },
  server_error: {
    status: 500,
    nl: 'Er ging iets mis op de server. Probeer het zo opnieuw.',
    en: 'Something went wrong on the server. Try again shortly.',
  },
} as const satisfies Catalogue;
