import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { generate } from 'selfsigned';
import { afterAll, expect, test } from 'vitest';
import { createApnsSender } from './apns';

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const tls = await generate([{ name: 'commonName', value: 'localhost' }], {
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});

let reply = { status: 200, reason: '' };
const received = [];
const apple = createSecureServer(
  { key: tls.private, cert: tls.cert },
  async (request, response) => {
    received.push({ headers: request.headers, payload: await json(request) });
    response.writeHead(reply.status).end(reply.reason && JSON.stringify({ reason: reply.reason }));
  },
);
await once(apple.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void apple.close());

const { port } = apple.address();
const sender = createApnsSender('app.glassine', {
  token: { key: privateKey.export({ type: 'pkcs8', format: 'pem' }), keyId: 'KEY', teamId: 'TEAM' },
  address: `127.0.0.1:${port}`,
  port,
  ca: [tls.cert],
});
const token = 'ab'.repeat(32);
const target = { entryId: 'e', entryKind: 'comment', workspaceId: 'w', subjectId: 'g' };
const message = {
  tag: 'e',
  title: 'New comment',
  body: 'Ana commented on a photo',
  silent: false,
  badge: 2,
  target,
};

test('sends a signed alert, with its target where expo-notifications looks', async () => {
  expect(await sender.send(token, message)).toEqual({ status: 'sent' });
  const { headers, payload } = received.at(-1);
  expect(headers).toMatchObject({
    ':path': `/3/device/${token}`,
    'apns-topic': 'app.glassine',
    'apns-push-type': 'alert',
    'apns-collapse-id': 'e',
  });
  const { protectedHeader } = await jwtVerify(headers.authorization.slice(7), publicKey, {
    issuer: 'TEAM',
  });
  expect(protectedHeader).toMatchObject({ alg: 'ES256', kid: 'KEY' });
  expect(payload).toEqual({
    aps: {
      alert: { title: 'New comment', body: 'Ana commented on a photo' },
      badge: 2,
      sound: 'default',
      'thread-id': 'g',
    },
    body: target,
  });
});

test('an update has no sound and does not light the screen', async () => {
  await sender.send(token, { ...message, silent: true });
  expect(received.at(-1).payload.aps).toMatchObject({ 'interruption-level': 'passive' });
  expect(received.at(-1).payload.aps.sound).toBeUndefined();
});

test.each([
  [410, 'Unregistered', { status: 'gone' }],
  [400, 'BadDeviceToken', { status: 'gone' }],
  [429, 'TooManyRequests', { status: 'busy' }],
  [503, 'ServiceUnavailable', { status: 'busy', waitMs: 900_000 }],
  [403, 'ExpiredProviderToken', { status: 'busy' }],
  [400, 'BadTopic', { status: 'refused' }],
])('reads %d %s as %j, after one request', async (status, reason, outcome) => {
  reply = { status, reason };
  received.length = 0;
  expect(await sender.send(token, message)).toMatchObject(outcome);
  expect(received).toHaveLength(1);
});
