import type { Mail, Mailer } from '@glassine/server/adapters/mail/mailer';

export interface Mailbox extends Mailer {
  /** Newest first. */
  readonly received: Mail[];
  /** The 6-digit code most recently mailed to this address. */
  codeFor(address: string): string;
}

export function createMailbox(): Mailbox {
  const received: Mail[] = [];
  return {
    received,
    async send(mail) {
      received.unshift(mail);
    },
    codeFor(address) {
      const [code] = received
        .filter(({ to }) => to === address)
        .flatMap(({ text }) => /^\d{6}$/m.exec(text) ?? []);
      if (!code) throw new Error(`No code was mailed to ${address}`);
      return code;
    },
  };
}
