import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail extends ParsedMail {
  recipient: string;
  code: string | undefined;
}

export interface MailCatcher {
  url: string;
  /** The mails that nobody has taken yet. */
  mails: CaughtMail[];
  behaviour: 'accept' | 'refuse' | 'hang';
  /** Takes the next mail to an address, waiting for it if need be. */
  take(recipient: string): Promise<CaughtMail>;
  close(): Promise<void>;
}

/** A real SMTP listener on loopback that keeps what it gets. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void): Promise<MailCatcher> {
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((parsed) => {
        if (catcher.behaviour === 'hang') return;
        if (catcher.behaviour === 'refuse') return done(new Error('Mailbox unavailable'));
        const mail = {
          ...parsed,
          recipient: envelope.rcptTo.map(({ address }) => address).join(),
          code: /^\d{8}$/m.exec(parsed.text ?? '')?.[0],
        };
        catcher.mails.push(mail);
        onMail?.(mail);
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  // A sender that gives up resets its connection, which is no fault of the catcher.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const catcher: MailCatcher = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails: [],
    behaviour: 'accept',
    async take(recipient) {
      const signal = AbortSignal.timeout(15_000);
      for (;;) {
        const mail = catcher.mails.find((caught) => caught.recipient === recipient);
        catcher.mails = catcher.mails.filter((caught) => caught !== mail);
        if (mail) return mail;
        await once(arrivals, 'mail', { signal });
      }
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return catcher;
}
