import fc from 'fast-check';
import { expect, test } from 'vitest';
import { brandContact, contactLines, NO_CONTACT } from './contact';

const typed = (fields) => brandContact.safeParse({ ...NO_CONTACT, ...fields });

test.each([
  ['website', ' Northlight.Studio ', 'https://northlight.studio'],
  ['website', 'HTTPS://WWW.northlight.studio/Book', 'https://www.northlight.studio/Book'],
  ['website', '\u202amüller-fotografie.de', 'https://müller-fotografie.de'],
  ['social', 'tiktok.com/@NorthLight', 'https://tiktok.com/@NorthLight'],
  ['email', ' mailto:Hello@Northlight.studio', 'hello@northlight.studio'],
  ['website', '  ', ''],
])('%s typed as %j is kept as %j', (field, text, kept) => {
  expect(typed({ [field]: text }).data).toEqual({ ...NO_CONTACT, [field]: kept });
  expect(typed({ [field]: kept }).data[field]).toBe(kept);
});

test.each([
  ['website', 'http://northlight.studio', 'starts with https://'],
  ['website', 'javascript:alert(1)', 'like yourstudio.com'],
  ['website', 'bank.example@elsewhere.example', 'like yourstudio.com'],
  ['website', `a.example/${'a'.repeat(200)}`, 'at most 200'],
  ['social', '@north.light', 'like instagram.com/yourstudio'],
  ['email', 'northlight.studio', 'like name@example.com'],
])('%s typed as %j is refused', (field, text, reason) => {
  expect(typed({ [field]: text }).error.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(reason) },
  ]);
});

test('a footer shows short labels, and an address cannot add to its own mail', () => {
  const lines = contactLines({
    website: 'https://www.northlight.studio/',
    email: 'a?bcc=b@northlight.studio',
    social: 'https://instagram.com/northlight/?igsh=abc',
  });
  expect(lines.map(({ label, href }) => [label, href])).toEqual([
    ['northlight.studio', 'https://www.northlight.studio/'],
    ['a?bcc=b@northlight.studio', 'mailto:a%3Fbcc%3Db@northlight.studio'],
    ['instagram.com/northlight', 'https://instagram.com/northlight/?igsh=abc'],
  ]);
  expect(contactLines(NO_CONTACT)).toEqual([]);
});

test('whatever a record holds, only https and mailto become links', () => {
  const scheme = fc.constantFrom(
    '',
    'https://',
    'http://',
    'javascript:',
    'data:',
    ' https://',
    '//',
  );
  const text = fc.tuple(scheme, fc.oneof(fc.domain(), fc.emailAddress(), fc.string()));
  fc.assert(
    fc.property(text, (parts) => {
      const stored = parts.join('');
      for (const { href } of contactLines({ website: stored, email: stored, social: stored }))
        expect(href ?? 'text').toMatch(/^(https:\/\/[^/@]+([/?#]|$)|mailto:[^?]+$|text$)/);
    }),
    { seed: 21, numRuns: 300 },
  );
});
