import type { Catalogue } from './catalogue.ts';

export const invoiceRefusals = {
  invoice_final: {
    status: 409,
    nl: 'Een definitieve factuur verandert niet meer. Maak een creditfactuur.',
    en: 'A final invoice cannot change. Make a correction invoice.',
  },
  invoice_draft: { status: 409, nl: 'Maak de factuur eerst definitief.', en: 'Finalize the invoice first.' },
  invoice_empty: {
    status: 409,
    nl: 'Er staan geen partijen op deze factuur.',
    en: 'There are no batches on this invoice.',
  },
  invoice_no_rate: {
    status: 409,
    nl: 'Op deze factuur staat een partij zonder tarief. Voeg eerst het tarief toe.',
    en: 'This invoice holds a batch with no rate. Add the rate first.',
  },
  total_changed: {
    status: 409,
    nl: 'Het totaal is intussen veranderd. Kijk de factuur opnieuw na.',
    en: 'The total has changed in the meantime. Check the invoice again.',
  },
  batch_taken: {
    status: 409,
    nl: 'Een gekozen partij staat al op een andere factuur of een concept.',
    en: 'A chosen batch is already on another invoice or draft.',
  },
  already_credited: {
    status: 409,
    nl: 'Deze partijen zijn al gecrediteerd, of staan op een ander concept.',
    en: 'These batches have already been credited, or are on another draft.',
  },
  correction_of_correction: {
    status: 409,
    nl: 'Een creditfactuur kan niet worden gecorrigeerd.',
    en: 'A correction cannot be corrected.',
  },
  batch_outside: {
    status: 422,
    nl: 'Een gekozen partij bestaat niet meer, of hoort niet bij deze klant en periode.',
    en: 'A chosen batch no longer exists, or is not of this client and period.',
  },
  invoice_too_large: {
    status: 422,
    nl: 'Op een factuur passen hoogstens {limit} partijen. Kies een kortere periode.',
    en: 'An invoice holds at most {limit} batches. Choose a shorter period.',
  },
  accounting_unlinked: {
    status: 409,
    nl: 'Er is nog geen boekhouding gekoppeld. Vul het inboxadres in bij Instellingen › Bedrijfsgegevens.',
    en: 'No accounting package is linked yet. Set its inbox address under Settings › Company details.',
  },
  mail_unreachable: {
    status: 502,
    nl: 'De mailserver is niet bereikbaar. Probeer het later opnieuw.',
    en: 'The mail server cannot be reached. Try again later.',
  },
  mail_rejected: {
    status: 502,
    nl: 'De mailserver weigerde het bericht. Controleer het e-mailadres.',
    en: 'The mail server refused the message. Check the e-mail address.',
  },
  print_failed: {
    status: 503,
    nl: 'De server kon de pdf niet maken. Probeer het opnieuw.',
    en: 'The server could not make the PDF. Try again.',
  },
} as const satisfies Catalogue;
