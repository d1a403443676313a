import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Mail } from '@glassine/server/adapters/mail/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { createMailbox, type Mailbox } from '../standIns/memoryMail';

export interface MailSink {
  smtpUrl: string;
  mailbox: Mailbox;
  close(): Promise<void>;
}

const HIDDEN_BY_APPLE = /@(privaterelay\.appleid|private\.icloud)\.com$/;
const REGISTERED_WITH_APPLE = /@glassine\.test$/;

/** Apple's relay takes mail only from a domain that the developer has registered. */
function relayRefusal(from: string, to: string): Error | undefined {
  if (!HIDDEN_BY_APPLE.test(to) || REGISTERED_WITH_APPLE.test(from)) return undefined;
  return Object.assign(new Error('Unauthorised sender'), { responseCode: 550 });
}

async function readMail(stream: Readable): Promise<Mail> {
  const { to, subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
  return { to: to?.[0]?.address ?? '', subject, text: text.trim(), html };
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailSink(onMail?: (mail: Mail) => void): Promise<MailSink> {
  const mailbox = createMailbox();

  async function keep(stream: Readable): Promise<void> {
    const mail = await readMail(stream);
    await mailbox.send(mail);
    onMail?.(mail);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (to, { envelope: { mailFrom } }, done) =>
      done(relayRefusal(mailFrom ? mailFrom.address : '', to.address)),
    onData: (stream, _session, done) => void keep(stream).then(() => done(), done),
  });
  // A sender that is killed mid-message is its own problem.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mailbox,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
