import type { Mail } from '@glassine/server/adapters/mail/mailer';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import type { Mailbox } from '../standIns/memoryMail';

const STYLE = `
  :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; }
  body { max-width: 640px; margin: 40px auto; padding: 0 16px; background: light-dark(#F4F1EC, #0D0D0F); }
  article { margin: 12px 0; padding: 20px 24px; border-radius: 24px; background: light-dark(#FFFFFF, #1B1B1F); }
  h2 { margin: 0; font-size: 17px; }
  p { margin: 8px 0 0; white-space: pre-wrap; overflow-wrap: anywhere; }`;

const card = ({ to, subject, text }: Mail): string =>
  `<article><small>To ${escapeHtml(to)}</small><h2>${escapeHtml(subject)}</h2><p>${escapeHtml(text)}</p></article>`;

function page(mails: Mail[]): string {
  return `<!doctype html><html lang="en-GB"><meta charset="utf-8"><title>Dev mail</title>
    <meta name="viewport" content="width=device-width,initial-scale=1"><style>${STYLE}</style>
    <h1>Dev mail</h1>
    ${mails.map(card).join('') || '<p>Nothing yet. Ask the app for a code, then reload.</p>'}`;
}

export function serveMailPage(app: FastifyInstance, { received }: Mailbox): void {
  app.get('/dev/mail', (_request, reply) => reply.type('text/html').send(page(received)));
  app.get('/dev/mail.json', async () =>
    received.map(({ to, subject, text }) => ({ to, subject, text })),
  );
}
