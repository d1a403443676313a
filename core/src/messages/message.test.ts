import fc from 'fast-check';
import PostalMime from 'postal-mime';
import { expect, test } from 'vitest';
import { textToBytes } from '../bytes';
import { indexClients, noBelongings } from '../clients/belongings';
import { BLANK_CLIENT } from '../clients/client';
import { STANDARD_PRESETS } from '../presets/presets';
import { THEMES } from '../rules/galleryThemes';
import { LANGUAGES } from '../rules/languages';
import { addresseesOf, nameToGreet } from './addressees';
import { contentsFor, RICH_TEXT } from './drafts';
import { toEml } from './emlDraft';
import { buildMessage, languageOf, toPlainText } from './message';
import { toHtml } from './messageHtml';
import { MESSAGE_KINDS } from './standardWords';
import { fillIn, standardWording, withWording, wording } from './wordings';

const url = 'https://glassine.example/s/abc#Secret58';
const jpeg = Uint8Array.from({ length: 5000 }, (_, index) => index);
const logo = { mimeType: 'image/png', bytes: textToBytes('logo') };
const gallery = { id: 'gallery', theme: 4, dateline: 'Lake Como', showBrand: true };
const SENDING = {
  id: 'link',
  kind: 'gallery',
  title: 'Anna & Marco',
  gallery,
  recipients: [],
  expiresAt: +new Date(2040, 2, 9, 23, 59),
};

function write(link: any = {}, { language = 'en', ...makings }: any = {}) {
  const sending = { ...SENDING, ...link };
  return buildMessage(sending, {
    url,
    language,
    letterhead: { senderName: 'Mara Lind', brand: { name: 'Northlight', logo } },
    wording: standardWording({ kind: sending.kind, language }),
    clientName: 'Ana',
    presets: STANDARD_PRESETS,
    cover: { jpeg, width: 1200, height: 800 },
    ...makings,
  });
}

test('the plain version has the greeting, the link on its own line and the expiry', () => {
  expect(toPlainText(write())).toBe(
    `Hello Ana,\n\nYour photos are ready. Take your time with them, and enjoy.\n\nBest wishes,\nNorthlight\n\nView the gallery\n${url}\n\nAvailable until 9 March 2040.`,
  );
});

test('the design has one link, and fetches nothing', () => {
  const addresses = toHtml(write()).match(/(?<=(href|src)=")[^";]*/g);
  expect(addresses).toEqual(['data:image/png', 'data:image/jpeg', url]);
});

test.each([{ hasPasscode: true }, { recipients: ['ana@client.example'] }])(
  'a gate (%o) keeps the title, date, theme and cover out of every version',
  (gate) => {
    for (const language of LANGUAGES) {
      for (const kind of ['gallery', 'proofs', 'review', 'guests', 'files']) {
        const message = write({ ...gate, kind }, { language });
        const ways = [RICH_TEXT, { html: true, pictures: 'attached' } as const];
        const sent = JSON.stringify(ways.map((way) => contentsFor(message, way)));
        expect(sent).not.toMatch(RegExp(`Marco|Como|jpeg|attachment|${THEMES[4].page}|[“„«]`));
        expect(sent).toContain('Northlight');
      }
    }
    expect(write(gate).subject).toBe('Your gallery is ready');
    expect(write({ ...gate, kind: 'proofs' }).subject).toBe('Proofs for your gallery');
  },
);

test('behind a gate, a gallery’s message has the studio’s logo and usual theme', () => {
  const presets = { ...STANDARD_PRESETS, gallery: { ...STANDARD_PRESETS.gallery, theme: 2 } };
  const gated = write({ recipients: ['ana@client.example'] }, { presets });
  expect(gated).toMatchObject({ theme: THEMES[2], logo, from: 'Northlight', cover: null });
  expect(write({}, { presets }).theme).toBe(THEMES[4]);
});

test('a signer is told what they are asked to sign', () => {
  const contract = {
    kind: 'contract',
    title: 'Release',
    gallery: undefined,
    recipients: ['a@b.de'],
  };
  expect(write(contract).subject).toBe('Please sign: Release');
});

test('a gallery that hides the brand is sent in the sender’s own name', () => {
  const html = toHtml(write({ gallery: { ...gallery, showBrand: false } }));
  expect(html).toContain('Mara Lind');
  expect(html).not.toMatch(/Northlight|image\/png/);
});

test('fixed words and dates follow the link’s language, and else the studio’s', () => {
  const presets = { ...STANDARD_PRESETS, language: 'fr' };
  expect([{ language: 'de' as const }, {}].map((link) => languageOf(link, presets))).toEqual([
    'de',
    'fr',
  ]);
  expect(LANGUAGES.map((language) => write({}, { language }).notes[0])).toEqual([
    'Available until 9 March 2040.',
    'Verfügbar bis zum 9. März 2040.',
    'Disponible jusqu’au 9 mars 2040.',
    'Disponible hasta el 9 de marzo de 2040.',
  ]);
});

test('no standard wording is stored, even after a trip through the form', () => {
  for (const language of LANGUAGES) {
    for (const kind of MESSAGE_KINDS) {
      const typed = wording.parse(standardWording({ kind, language }));
      expect(withWording(STANDARD_PRESETS, { kind, language }, typed).wordings).toEqual([]);
    }
  }
});

test('what people type stays text', () => {
  const markup = `<img src=x>"$& {name}`;
  const letterhead = { senderName: markup, brand: { name: '', logo } };
  const message = write(
    { title: markup, gallery: { ...gallery, dateline: markup } },
    { letterhead, clientName: markup },
  );
  expect(message.subject).toBe(`“${markup}” is ready`);
  expect(toHtml(message)).not.toContain('<img src=x');
});

test.each([
  ['Hello {name},\nEnjoy.', 'Hello,\nEnjoy.'],
  ['Hola, {name}:', 'Hola:'],
  ['{name}, your photos', 'Your photos'],
  ['Best wishes,\n{studio}', 'Best wishes'],
])('with no names, %j reads well', (template, expected) => {
  expect(fillIn(template, { name: '', title: 'Day 2', studio: '' })).toBe(expected);
});

test('blanks are understood however they are typed, and a misspelt one is named', () => {
  expect(wording.parse({ subject: ' {{Title}} ', body: 'Hi { NAME }, \r\n\r\nBye' })).toEqual({
    subject: '{title}',
    body: 'Hi {name},\n\nBye',
  });
  expect(() => wording.parse({ subject: 'Hi', body: '{nmae}' })).toThrow(
    '{nmae} can’t be filled in',
  );
});

test('a draft reads back as an unsent message with its pictures inside', async () => {
  const message = write();
  const mail = await PostalMime.parse(
    toEml(message, { to: [], bcc: ['ana@a.example', 'li@b.example'] }, 'id'),
  );
  expect(mail).toMatchObject({ bcc: [{ address: 'ana@a.example' }, { address: 'li@b.example' }] });
  expect([mail.to, mail.from, mail.messageId]).toEqual([undefined, undefined, undefined]);
  expect(mail.headers).toContainEqual(expect.objectContaining({ key: 'x-unsent', value: '1' }));
  expect(mail.text.replaceAll('\r', '').trim()).toBe(toPlainText(message));
  expect(mail.html).toContain(toHtml(message, ({ name }) => `cid:${name}@id`));
  expect(mail.attachments.map((one) => [one.contentId, new Uint8Array(one.content)])).toEqual([
    ['<logo@id>', logo.bytes],
    ['<cover@id>', jpeg],
  ]);
});

test('any subject survives a draft, within the length of a line', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }), async (text) => {
      const message = write({ title: `${text}\r\nTo: x@y.example` });
      const eml = toEml(message, { to: [] }, 'id');
      const mail = await PostalMime.parse(eml);
      expect([mail.subject, mail.to]).toEqual([message.subject, undefined]);
      expect(Buffer.from(eml).toString()).not.toMatch(/[^\r\n]{79}|[^\r\n -~]/);
    }),
    { seed: 21, numRuns: 30 },
  ));

test.each([
  [['Anna Rossi', 'Bianchi, Marco'], {}, 'Anna & Marco'],
  [['Anna Rossi', 'Dr Weber'], { recipients: ['1@client.example'] }, 'Dr Weber'],
  [['Anna Rossi'], { recipients: ['0@client.example', 'else@client.example'] }, ''],
  [['Anna Rossi'], { kind: 'guests' }, ''],
  [[], {}, 'Hotel Alpina'],
  [[], { hasPasscode: true }, ''],
])('a client of %j, sent %j, is greeted as %j', (names, link, expected) => {
  const people = names.map((name, index) => ({
    name,
    email: `${index}@client.example`,
    phone: '',
  }));
  const client = { ...BLANK_CLIENT, name: 'Hotel Alpina', people, filedIds: [gallery.id] };
  const studio: any = {
    ...noBelongings(),
    galleries: [gallery],
    clients: [client],
    libraryOf() {},
  };
  expect(nameToGreet(studio, { ...SENDING, ...link } as any)).toBe(expected);
});

test.each([
  [['anna', 'marco'], {}, { to: ['anna', 'marco'] }],
  [['anna', 'marco', 'mum', 'dad'], { recipients: ['anna', 'marco'] }, { to: ['anna', 'marco'] }],
  [['anna', 'marco', 'mum', 'dad'], {}, { to: [], bcc: ['anna', 'marco', 'mum', 'dad'] }],
  [['anna', 'marco'], { recipients: ['anna', 'venue'] }, { to: [], bcc: ['anna', 'venue'] }],
  [['anna', 'marco'], { recipients: ['venue'] }, { to: ['venue'] }],
  [['anna', 'marco'], { kind: 'guests' }, { to: [] }],
])('mail for a client of %j, sent %j, goes %j', (emails, link, expected) => {
  const people = emails.map((email) => ({ name: '', email, phone: '' }));
  const clients = [{ ...BLANK_CLIENT, people, filedIds: [gallery.id] }];
  const studio: any = { ...noBelongings(), galleries: [gallery], clients, libraryOf() {} };
  expect(addresseesOf(indexClients(studio), { ...SENDING, ...link } as any)).toEqual(expected);
});
