import { expect, onTestFinished, test } from 'vitest';
import { startMailSink } from '../../../../dev/run/mailSink';
import { createSmtpMailer } from './smtpMailer';

test.each(['privaterelay.appleid.com', 'private.icloud.com'])(
  'registering the sender’s domain is all that mail to %s needs',
  async (relay) => {
    const sink = await startMailSink();
    onTestFinished(() => sink.close());
    const mail = { to: `x7k2@${relay}`, subject: 'Your code', text: '1', html: '1' };
    const sendFrom = (from: string) => createSmtpMailer(sink.smtpUrl, from).send(mail);

    await expect(sendFrom('Glassine <hello@unregistered.test>')).rejects.toThrow('550');
    await sendFrom('Glassine <hello@glassine.test>');

    expect(sink.mailbox.received).toMatchObject([{ to: mail.to }]);
  },
);
