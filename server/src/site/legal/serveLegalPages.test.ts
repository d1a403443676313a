import { LEGAL_PAGES } from '@glassine/core/rules/legalPages';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { operatorFrom } from './operator';
import { serveLegalPages } from './serveLegalPages';

async function read(page: string, settings: object = {}) {
  const needed = {
    PUBLIC_URL: 'https://photos.example',
    MAIL_FROM: 'Glassine <hi@photos.example>',
  };
  const app = Fastify();
  serveLegalPages(app, operatorFrom({ ...needed, ...settings }));
  return (await app.inject(`/${page}`)).body;
}

test.each(LEGAL_PAGES)('/%s names the operator from the settings, as text', async (page) => {
  const html = await read(page, {
    OPERATOR_NAME: 'Salt & <Silver> Ltd',
    OPERATOR_ADDRESS: '1 Quay Street, <Bristol>',
    OPERATOR_EMAIL: 'privacy@salt.example',
  });

  expect(html).toContain('Salt &amp; &lt;Silver&gt; Ltd\n1 Quay Street, &lt;Bristol&gt;');
  expect(html).toContain('href="mailto:privacy@salt.example"');
  expect(html).not.toMatch(/<Silver>|<script/);
});

test('without those settings, a page names the host and the sender of its mail', async () => {
  const html = await read('privacy');

  expect(html).toContain('Glassine is run by the operator of photos.example.');
  expect(html).toContain('href="mailto:hi@photos.example"');
  expect(html).not.toMatch(/undefined|By post/);
});
