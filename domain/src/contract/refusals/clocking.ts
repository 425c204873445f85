import type { Catalogue } from './catalogue.ts';

export const clockingRefusals = {
  not_clocked_in: {
    status: 409,
    nl: 'Op dat moment was er niet ingeklokt.',
    en: 'Nobody was clocked in at that time.',
  },
  overlap: {
    status: 409,
    nl: 'Dit overlapt met de uren van {start}–{end}.',
    en: 'This overlaps with the entry of {start}–{end}.',
  },
  overlap_elsewhere: {
    status: 409,
    nl: 'Dit overlapt met uren op een andere locatie.',
    en: 'This overlaps with an entry at another location.',
  },
  still_clocked_in: {
    status: 409,
    nl: 'Deze medewerker is nog ingeklokt, sinds {start}.',
    en: 'This employee is still clocked in, since {start}.',
  },
  member_inactive: {
    status: 409,
    nl: 'Deze medewerker is uit dienst en kan niet ingeklokt staan.',
    en: 'This employee has been deactivated and cannot be clocked in.',
  },
  entry_member_stays: {
    status: 409,
    nl: 'Uren kunnen niet naar een andere medewerker. Verwijder ze en voeg nieuwe toe.',
    en: 'An entry cannot move to another employee. Remove it and add a new one.',
  },
  time_ahead: { status: 422, nl: 'Deze tijd ligt in de toekomst.', en: 'This time is in the future.' },
  entry_date: {
    status: 422,
    nl: 'Uren horen bij de dag waarop ze beginnen, of bij de dag ervoor.',
    en: 'An entry belongs to the day on which it starts, or to the day before.',
  },
} as const satisfies Catalogue;
