import type { Catalogue } from './catalogue.ts';

export const setupRefusals = {
  in_use: {
    status: 409,
    nl: 'Dit is in gebruik en kan niet worden verwijderd. Archiveren kan wel.',
    en: 'This is in use and cannot be deleted. You can archive it.',
  },
  location_in_use: {
    status: 409,
    nl: 'Een locatie met partijen of uren kan niet naar een andere klant.',
    en: 'A location with batches or hours cannot move to another client.',
  },
  size_stays: {
    status: 409,
    nl: 'Een maat kan niet naar een andere vissoort.',
    en: 'A size cannot move to another species.',
  },
  duplicate_species: {
    status: 409,
    nl: 'Er is al een vissoort met deze naam.',
    en: 'There is already a species with this name.',
  },
  duplicate_size: {
    status: 409,
    nl: 'Deze vissoort heeft deze maat al.',
    en: 'This species already has this size.',
  },
  duplicate_rate: {
    status: 409,
    nl: 'Voor deze klant en maat gaat op deze datum al een tarief in.',
    en: 'A rate for this client and size already starts on this date.',
  },
  duplicate_email: {
    status: 409,
    nl: 'Een andere medewerker heeft dit e-mailadres al.',
    en: 'Another employee already has this e-mail address.',
  },
  email_fixed: {
    status: 409,
    nl: 'Deze medewerker logt in met dit adres, dus het kan niet meer veranderen.',
    en: 'This employee signs in with this address, so it can no longer change.',
  },
  last_owner: {
    status: 409,
    nl: 'Er moet een actieve eigenaar overblijven die kan inloggen.',
    en: 'One active owner who can sign in must remain.',
  },
  cannot_invite: {
    status: 409,
    nl: 'Alleen een actieve medewerker met een e-mailadres en zonder login kan worden uitgenodigd.',
    en: 'Only an active employee with an e-mail address and no login can be invited.',
  },
  numbering_started: {
    status: 409,
    nl: 'Dit jaar is er al gefactureerd, dus de nummering ligt vast.',
    en: 'This year already has a final invoice, so the numbering is fixed.',
  },
  unknown_id: {
    status: 422,
    nl: 'De gekozen waarde bestaat niet meer. Kies een andere.',
    en: 'What was chosen no longer exists. Choose another.',
  },
  reverse_charge_country: {
    status: 422,
    nl: 'Btw verleggen kan alleen naar een klant in een ander EU-land.',
    en: 'Reverse charge is only for a client in another EU country.',
  },
} as const satisfies Catalogue;
