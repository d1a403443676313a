import { expect, test, vi } from 'vitest';
import * as z from 'zod';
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
const apiOver = (text) =>
  createApi({ baseUrl: 'https://host', token: () => 't', transport: { text } });

test('sends the contract as a request, with its values kept as text', async () => {
  const text = vi.fn(async () => ({ status: 200, body: '{"saved":true}' }));
  expect(await apiOver(text).call(rename, input)).toEqual({ saved: true });
  expect(text).toHaveBeenCalledWith({
    method: 'PUT',
    url: 'https://host/things/a%2Fb?note=x%26y',
    headers: { authorization: 'Bearer t', 'content-type': 'application/json' },
    body: '{"name":"n"}',
  });
});

test.each([
  ['our refusal', 422, '{"code":"too_deep","message":"No."}', { status: 422, code: 'too_deep' }],
  ['a hotel login page', 200, '<html>Log in</html>', { status: 0, code: 'offline' }],
  ['a proxy that wants a password', 401, '<html>Who?</html>', { status: 0, code: 'offline' }],
])('understands %s', async (_name, status, body, expected) => {
  await expect(apiOver(async () => ({ status, body })).call(rename, input)).rejects.toMatchObject(
    expected,
  );
});

test('no answer means offline', async () => {
  const api = apiOver(() => Promise.reject(new TypeError('Failed to fetch')));
  await expect(api.call(rename, input)).rejects.toThrow("You're offline");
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
