import { SECOND } from '@glassine/core/clock';
import nodemailer from 'nodemailer';
import type { Mailer } from './mailer';

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url,
    // Someone is waiting for a code, and their app gives up after 30 seconds.
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
  });
  return {
    async send({ to, ...mail }) {
      await transport.sendMail({ ...mail, from, to: { name: '', address: to } });
    },
  };
}
