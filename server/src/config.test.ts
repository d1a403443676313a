import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { parseConfig } from './config';

const complete = {
  DATABASE_URL: 'postgres://localhost/glassine',
  PUBLIC_URL: ' https://Photos.Example.com/ ',
  SERVER_SECRET: 's'.repeat(32),
  RECEIPT_KEY: Buffer.alloc(32, 1).toString('base64'),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'hello@example.com',
  TRUSTED_PROXIES: '1',
  OBJECTS_DIR: '/srv/glassine-objects',
};

test.each(Object.keys(complete))('names %s when it is missing or empty', (name) => {
  expect(() => parseConfig({})).toThrow(`${name}: `);
  expect(() => parseConfig({ ...complete, [name]: '' })).toThrow(`${name}: `);
});

test('reads the public address as an origin', () => {
  expect(parseConfig(complete).PUBLIC_URL).toBe('https://photos.example.com');
});

test('refuses a public address with a path', () => {
  expect(() => parseConfig({ ...complete, PUBLIC_URL: 'https://example.com/photos' })).toThrow(
    'no path',
  );
});

test.each([
  ['https://photos.example.com', '0', false],
  ['https://localhost', '', false],
  ['http://nas.local:4000', '', false],
  ['http://nas.local:4000', '0', true],
  ['http://localhost:4000/', '', true],
])('at %s, TRUSTED_PROXIES=%s is taken: %s', (PUBLIC_URL, TRUSTED_PROXIES, isTaken) => {
  const parsing = expect(() => parseConfig({ ...complete, PUBLIC_URL, TRUSTED_PROXIES }));
  if (isTaken) parsing.not.toThrow();
  else parsing.toThrow('TRUSTED_PROXIES: ');
});

test.each([
  '.data/objects',
  '../objects',
  '~/objects',
  process.cwd(),
  `${process.cwd()}/.data/objects`,
])('refuses to keep objects in %s, which an upgrade could move away', (OBJECTS_DIR) => {
  expect(() => parseConfig({ ...complete, OBJECTS_DIR })).toThrow('outside the checkout');
});

test('names the rest of a service that is half set up', () => {
  expect(() => parseConfig({ ...complete, APNS_KEY_ID: 'KEY' })).toThrow(
    /APNS_KEY_FILE.*APPLE_TEAM_ID/s,
  );
  expect(() => parseConfig({ ...complete, FCM_ACCOUNT_FILE: 'nowhere.json' })).toThrow(
    'no such file',
  );
});

test('.env.example lists every setting that is needed or has a default', () => {
  const example = readFileSync('.env.example', 'utf8');
  expect(
    Object.keys(parseConfig(complete)).filter((name) => !example.includes(`${name}=`)),
  ).toEqual([]);
});
