import { expect, test, vi } from 'vitest';
import * as z from 'zod';
import { NewerFormatError } from '../../crypto/DecryptionError';
import { VERSION } from '../../version';
import { isTemporary } from '../errors';
import { createApi } from './client';
import { endpoint } from '../contracts/endpoint';
import { email } from '../contracts/fields';

const rename = endpoint({
  summary: 'Rename a thing',
  method: 'PUT',
  path: '/things/:id',
  access: 'unlocked',
  params: z.object({ id: z.string() }),
  query: z.object({ note: z.string(), after: z.number().optional() }),
  body: z.object({ name: z.string() }),
  response: z.object({ saved: z.boolean() }),
});
const input = {
  params: { id: 'a/b' },
  query: { note: 'x&y', after: undefined },
  body: { name: 'n' },
};
const apiOver = (text, rest = {}) =>
  createApi({ baseUrl: 'https://host', token: () => 't', transport: { text, ...rest } });

test('sends the contract as a request, with its values kept as text', async () => {
  const text = vi.fn(async () => ({ status: 200, body: '{"saved":true}' }));
  expect(await apiOver(text).call(rename, input)).toEqual({ saved: true });
  expect(text).toHaveBeenCalledWith({
    method: 'PUT',
    url: 'https://host/things/a%2Fb?note=x%26y',
    headers: {
      'glassine-version': VERSION,
      authorization: 'Bearer t',
      'content-type': 'application/json',
    },
    body: '{"name":"n"}',
  });
});

const PAGE = '<html><body>Not Glassine</body></html>';

test.each([
  ['our refusal', 422, '{"code":"too_deep","message":"No."}', 'too_deep', false],
  ['a lost object', 500, '{"code":"damaged","message":"No."}', 'damaged', false],
  ['a hotel’s login page', 200, `\n<!DOCTYPE html>${PAGE}`, 'intercepted', true],
  ['a hotel’s redirect', 302, '', 'intercepted', true],
  ['a hotel that follows the standard', 511, PAGE, 'intercepted', true],
  ['a proxy that wants a password', 401, PAGE, 'blocked', true],
  ['a proxy’s size limit', 413, PAGE, 'proxy_limit', false],
  ['a proxy’s rate limit', 429, PAGE, 'busy', true],
  ['a bad gateway', 502, PAGE, 'unavailable', true],
  ['a proxy with no server behind it', 503, '', 'unavailable', true],
  ['a gateway’s timeout', 504, '{"message":"Endpoint request timed out"}', 'unavailable', true],
])('tells %s apart, in a call and in a download', async (_name, status, body, code, temporary) => {
  const api = apiOver(async () => ({ status, body }), {
    bytes: async () => ({ status, body: Buffer.from(body) }),
  });
  for (const send of [api.call, api.download]) {
    const error = await send(rename, input).catch((thrown) => thrown);
    expect([error.code, isTemporary(error)]).toEqual([code, temporary]);
    // Only our own 401 may read as the end of a session.
    expect(error.status).not.toBe(401);
  }
});

test.each(['', '{"saved":tr', '{"other":1}'])('the reply %j cannot be read', async (body) => {
  const api = apiOver(async () => ({ status: 200, body }));
  await expect(api.call(rename, input)).rejects.toMatchObject({ code: 'bad_reply' });
});

test('a reply that is whole but for an unknown value needs a newer app', async () => {
  const read = { ...rename, response: z.object({ id: z.string(), layout: z.enum(['grid']) }) };
  const api = apiOver(async () => ({ status: 200, body: '{"id":"a","layout":"mosaic"}' }));
  await expect(api.call(read, input)).rejects.toThrow(NewerFormatError);
});

test.each([
  [false, "You're offline"],
  [true, 'The server isn’t answering'],
])('no answer, when having a network is %s, reads “%s”', async (online, words) => {
  const api = apiOver(() => Promise.reject(new TypeError('Failed to fetch')), {
    isOnline: () => online,
  });
  await expect(api.call(rename, input)).rejects.toMatchObject({
    message: expect.stringContaining(words),
    cause: 'TypeError: Failed to fetch',
  });
});

test.each([
  '  Ana@Example.COM\n',
  'ana @ example. com',
  '\u202aana@example.com\u202c',
  'ａｎａ＠example.com',
])('reads %j as the plain address', (typed) => expect(email.parse(typed)).toBe('ana@example.com'));

test.each([
  'ana',
  'ana@example',
  'ana b@example.com',
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('refuses the address %j', (typed) => expect(email.safeParse(typed).success).toBe(false));
