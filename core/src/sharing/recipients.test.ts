import { expect, test } from 'vitest';
import { parseRecipients } from './recipients';

const both = ['anna@example.com', 'marco@example.com'];

test.each([
  'anna@example.com, marco@example.com',
  'anna@example.com;marco@example.com;',
  'anna@example.com\r\nmarco@example.com\n',
  'anna@example.com\tmarco@example.com',
  ' ANNA@Example.com   marco@example.com anna@example.com',
  'Anna Rossi <anna@example.com>, Marco <marco@example.com>',
  'Anna Rossi <anna@example.com> Marco <marco@example.com>',
  '"Rossi, Anna" <anna@example.com>, "marco@old.example" <marco@example.com>',
  'Rossi, Anna <anna@example.com>; De Luca, Marco <marco@example.com>',
  'Rossi, Anna <anna@example.com>, De Luca, Marco <marco@example.com>',
  "'anna@example.com'; Marco (marco@example.com).",
  'mailto:anna@example.com，\u202amarco@example.com\u202c',
  'Rossi, Anna <anna@example.com> De Luca, Marco <marco@example.com>',
  'Dr. Rossi, Anna <anna@example.com>; “De Luca, Marco” <marco@example.com>',
  'anna.rossi <anna@example.com>, Marco @ Studio <marco@example.com>',
  'Anna Rossi\tanna@example.com\t+39 02 555\r\nMarco\tmarco@example.com\t\r\n',
  '\ufeff"anna@example.com",""\r\n"marco@example.com",""\r\n',
  'To:anna@example.com Cc: Marco [mailto:marco@example.com]',
  'anna@example.com<mailto:anna@example.com> and mailto:marco@example.com?subject=Proofs',
  '•anna@example.com\n- *marco@example.com*\n---',
  '| Anna |anna@example.com| «marco@example.com»',
  'anna @example.com, marco@ example.com',
  'ａｎｎａ＠example.com、marco@example.com\u00a0',
])('reads %j', (text) => {
  expect(parseRecipients(text)).toEqual({ addresses: both, rejected: [] });
});

test('keeps apostrophes, tags and accents inside an address', () => {
  const addresses = ["o'neill@example.ie", 'zoë+proofs@example.com'];
  expect(parseRecipients(addresses.join(' ')).addresses).toEqual(addresses);
});

test('a mistyped address is named even when a field has turned its lines into spaces', () => {
  expect(parseRecipients('luca.example.com anna@example.com sofia@ marco@example.com')).toEqual({
    addresses: both,
    rejected: ['luca.example.com', 'sofia@'],
  });
});

test('names what is no address instead of dropping it', () => {
  expect(
    parseRecipients('luca.example.com, Anna <anna@example.com>, marco@example, Sofia'),
  ).toEqual({
    addresses: ['anna@example.com'],
    rejected: ['luca.example.com', 'marco@example', 'Sofia'],
  });
});
