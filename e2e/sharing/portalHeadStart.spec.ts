import { createHash } from 'node:crypto';
import { expect, test } from '../support/fixtures';

test('the page fetches one script, and may run no inline one but its head start', async ({
  server,
}) => {
  const reply = await fetch(`${server.url}/s/any`);
  const html = await reply.text();
  const [, headStart] = /<script>(.+?)<\/script>/s.exec(html)!;
  const hash = createHash('sha256').update(headStart!).digest('base64');

  expect(html.match(/\/portal\/assets\/[\w-]+\.js/g)).toHaveLength(1);
  expect(reply.headers.get('content-security-policy')).toContain(
    `script-src 'self' 'wasm-unsafe-eval' 'sha256-${hash}';`,
  );
});
