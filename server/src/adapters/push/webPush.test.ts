import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import ece from 'http_ece';
import { jwtVerify } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { BROWSER_PUSH_SERVICES, createWebPushSender } from './webPush';

let status = 201;
let received;
const service = createServer(async (request, response) => {
  received = { headers: request.headers, body: await buffer(request) };
  response.writeHead(status, { 'retry-after': '7', location: '/elsewhere' }).end();
});
await once(service.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void service.close());

const origin = `http://127.0.0.1:${service.address().port}`;
const browser = createECDH('prime256v1');
const keys = {
  p256dh: browser.generateKeys('base64url'),
  auth: randomBytes(16).toString('base64url'),
};
const tokenFor = (endpoint) => JSON.stringify({ endpoint, keys });
const sender = createWebPushSender('secret', 'mailto:a@example.com', /^http:\/\/127\.0\.0\.1:\d+$/);
const message = {
  tag: randomUUID(),
  title: 'New favourites',
  body: 'Zoë hearted a photo',
  silent: false,
};

test('sends a message that only the browser can read, signed with the key that it subscribed to', async () => {
  expect(await sender.send(tokenFor(`${origin}/push`), message)).toEqual({ status: 'sent' });
  const opened = ece.decrypt(received.body, {
    version: 'aes128gcm',
    privateKey: browser,
    authSecret: keys.auth,
  });
  expect(JSON.parse(opened)).toEqual(message);
  expect(received.headers).toMatchObject({ ttl: '259200', topic: message.tag.replaceAll('-', '') });

  const curve = { name: 'ECDSA', namedCurve: 'P-256' };
  const key = await crypto.subtle.importKey(
    'raw',
    Buffer.from(sender.publicKey, 'base64url'),
    curve,
    false,
    ['verify'],
  );
  const { payload } = await jwtVerify(/t=([^,]+)/.exec(received.headers.authorization)[1], key);
  expect(payload).toMatchObject({ aud: origin, sub: 'mailto:a@example.com' });
});

test.each([
  [404, { status: 'gone' }],
  [410, { status: 'gone' }],
  [429, { status: 'busy', waitMs: 7000 }],
  [403, { status: 'refused' }],
  [307, { status: 'refused' }],
])('reads %d as %j', async (answer, outcome) => {
  status = answer;
  expect(await sender.send(tokenFor(`${origin}/push`), message)).toMatchObject(outcome);
});

test.each([
  ['https://fcm.googleapis.com/fcm/send/a', true],
  ['https://web.push.apple.com/a', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/a', true],
  ['https://fcm.googleapis.com.example.com/a', false],
  ['https://fcm.googleapis.com@example.com/a', false],
  [`${origin}/push`, false],
])('a subscription at %s is accepted: %s', (endpoint, accepted) => {
  const production = createWebPushSender('secret', 'mailto:a@example.com', BROWSER_PUSH_SERVICES);
  expect(production.accepts(tokenFor(endpoint))).toBe(accepted);
});
