import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailServer {
  /** The value for the server's `SMTP_URL`. */
  url: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It passes mail to `onMail` and delivers none. */
export async function startMailServer(
  onMail: (mail: ReceivedMail) => unknown
): Promise<MailServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // The API server keeps its connection open between messages.
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const recipient = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream)
        .then(({ subject = '', text = '', html }) =>
          onMail({ recipient, subject, text, html: html || '' })
        )
        .then(() => callback(), callback);
    },
  });
  server.on('error', error => console.warn(`Mail server: ${error.message}`));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: promisify(server.close.bind(server)),
  };
}

export function printMail({ recipient, subject, text }: ReceivedMail): void {
  console.log(`\nMail to ${recipient}: ${subject}\n\n${text}`);
}
