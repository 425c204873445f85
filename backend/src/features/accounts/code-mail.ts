import { phrase, type Wording } from '@graat/domain';
import type { Visit } from '../../platform/context.ts';

const SHORT_LIFE: Wording = {
  nl: 'De code is 30 minuten geldig. Heb je er niet om gevraagd? Dan hoef je niets te doen.',
  en: 'The code is valid for 30 minutes. If you did not ask for it, you need not do anything.',
};

const MAILS = {
  sign_up: {
    subject: { nl: 'Je code voor Graat', en: 'Your code for Graat' },
    before: {
      nl: 'Welkom bij Graat. Vul deze code in de app in en kies een wachtwoord:',
      en: 'Welcome to Graat. Enter this code in the app and choose a password:',
    },
    after: SHORT_LIFE,
  },
  reset: {
    subject: { nl: 'Een nieuw wachtwoord voor Graat', en: 'A new password for Graat' },
    before: {
      nl: 'Vul deze code in de app in om een nieuw wachtwoord te kiezen:',
      en: 'Enter this code in the app to choose a new password:',
    },
    after: SHORT_LIFE,
  },
  invitation: {
    subject: { nl: '{company} nodigt je uit voor Graat', en: '{company} invites you to Graat' },
    before: {
      nl: '{company} houdt de uren bij in Graat. Open de app, kies “Ik ben uitgenodigd” en vul deze code in:',
      en: '{company} keeps its hours in Graat. Open the app, choose “I have an invitation” and enter this code:',
    },
    after: { nl: 'De code is 7 dagen geldig.', en: 'The code is valid for 7 days.' },
  },
} as const satisfies Record<string, Record<string, Wording>>;

const GREETING: Wording = { nl: 'Hallo {name},', en: 'Hello {name},' };

/** Sends a code without waiting for the mail server, whose delay would tell which addresses are known. */
export function mailCode(
  { mailer, log, language }: Visit,
  purpose: keyof typeof MAILS,
  { email, code, ...names }: { email: string; code: string; name: string; company?: string },
): void {
  const say = (wording: Wording): string => phrase(wording, language, names);
  const { subject, before, after } = MAILS[purpose];
  const text = [say(GREETING), say(before), code, say(after)].join('\n\n');
  mailer
    .send({ to: email, senderName: 'Graat', subject: say(subject), text })
    .catch((err: unknown) => log.error({ err, purpose }, 'a code could not be mailed'));
}
