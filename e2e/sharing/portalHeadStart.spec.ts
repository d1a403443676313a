import { createHash } from 'node:crypto';
import { LANGUAGES } from '@glassine/core/rules/languages';
import { expect, test } from '../support/fixtures';

test('a page fetches one script and its own first words, and may run no inline script but ours', async ({
  server,
}) => {
  const allowed = new Set<string>();
  let policy;
  for (const language of LANGUAGES) {
    const reply = await fetch(`${server.url}/s/any`, { headers: { 'accept-language': language } });
    const html = await reply.text();
    policy = reply.headers.get('content-security-policy');
    for (const [, code] of html.matchAll(/<script[^>]*>([^<].*?)<\/script>/gs))
      allowed.add(`'sha256-${createHash('sha256').update(code!).digest('base64')}'`);

    expect(html.match(/(?<=(src|href)=")[^"]+\.js/g)).toEqual([
      expect.stringContaining('/index-'),
      expect.stringContaining(`/${language}-first-`),
    ]);
  }
  // The head start, and each language's import map.
  expect(allowed.size).toBe(1 + LANGUAGES.length);
  expect(policy).toContain(`script-src 'self' 'wasm-unsafe-eval' ${[...allowed].join(' ')};`);
});

test('the first script begins with the hint that has it compiled as it arrives', async ({
  server,
}) => {
  const read = async (path: string) => (await fetch(server.url + path)).text();
  const [script] = (await read('/s/any')).match(/\/portal\/assets\/index-[^"]+\.js/)!;
  expect((await read(script)).split('\n')[0]).toBe('//# allFunctionsCalledOnLoad');
});
