import { Socket } from 'node:net';
import { withTimeout } from 'es-toolkit';
import { createTransport } from 'nodemailer';

export interface Attachment {
  filename: string;
  contentType: string;
  content: Buffer;
}

export interface Mail {
  to: string;
  senderName: string;
  replyTo?: string;
  subject: string;
  text: string;
  attachments?: Attachment[];
}

export interface Mailer {
  /** Gives the Message-ID once the mail server has taken the mail. */
  send(mail: Mail): Promise<string>;
}

/** Leaves time to print first and still answer before the app gives up, after 15 seconds. */
export const MAIL_DEADLINE_MS = 9000;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export function createMailer(smtpUrl: string, from: string, deadlineMs: number = MAIL_DEADLINE_MS): Mailer {
  const local = LOOPBACK.test(new URL(smtpUrl).hostname);
  return {
    async send({ senderName, ...mail }) {
      // Our own socket, so that a mail which was reported as failed is really cut off.
      const socket = new Socket().setNoDelay();
      const transport = createTransport({ url: smtpUrl, socket, ignoreTLS: local, requireTLS: !local });
      try {
        const sending = transport.sendMail({ ...mail, from: { name: senderName, address: from } });
        return (await withTimeout(() => sending, deadlineMs)).messageId;
      } catch (error) {
        socket.destroy().once('connect', () => socket.destroy());
        throw error;
      }
    },
  };
}
