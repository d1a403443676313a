import { LEGAL_PAGES, type LegalPage } from '@glassine/core/rules/legalPages';
import escape from 'escape-html';
import type { Operator } from './operator';
import { WORDING, type Section } from './wording';

const STYLES = `
:root { color-scheme: light dark; --page: #f4f1ec; --card: #fff; --text: #201d1a; --muted: #57524b; --accent: #1d4e89; --on-accent: #fff }
@media (prefers-color-scheme: dark) {
  :root { --page: #0d0d0f; --card: #1b1b1f; --text: #eceae6; --muted: #b9b4ac; --accent: #8dbbf0; --on-accent: #0b1b2e }
}
body { max-width: 40rem; margin: 0 auto; padding: 16px 20px 40px; background: var(--page); color: var(--muted);
  font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere }
h1, h2, dt, header a { color: var(--text); font-weight: 600 }
h1 { margin: 32px 0 8px; font-size: 1.875rem; font-weight: 700; line-height: 1.2; letter-spacing: -0.02em }
h1 + p { font-size: 1.0625rem }
h2 { margin: 36px 0 10px; font-size: 1.25rem; line-height: 1.3 }
p { margin: 10px 0 }
a { color: var(--accent); text-decoration: none }
a:hover, a:active { opacity: 0.8 }
header a, nav a, dd a, .button { display: inline-flex; align-items: center; gap: 8px; min-height: 44px }
dl, ol { margin: 12px 0; padding: 4px 20px; border-radius: 24px; background: var(--card) }
ol { padding-left: 40px; color: var(--text) }
dl div, li { padding: 12px 0 }
dl div + div, li + li { border-top: 1px solid var(--page) }
dd { margin: 0; font-size: 0.9375rem; white-space: pre-line }
.button { margin-top: 8px; padding: 3px 20px; border-radius: 14px; background: var(--accent); color: var(--on-accent); font-weight: 600 }
nav { display: flex; flex-wrap: wrap; gap: 0 24px; margin-top: 32px; font-size: 0.9375rem; font-weight: 500 }
nav [aria-current] { color: var(--muted) }`;

const tag = (name: string, text: string): string => `<${name}>${escape(text)}</${name}>`;

const row = (term: string, html: string): string => `<div>${tag('dt', term)}<dd>${html}</dd></div>`;

function sectionHtml({ heading, rows, steps, paragraphs = [], button }: Section): string {
  const terms = rows && Object.entries(rows).map(([term, text]) => row(term, escape(text)));
  return [
    tag('h2', heading),
    terms && `<dl>${terms.join('')}</dl>`,
    steps && `<ol>${steps.map((step) => tag('li', step)).join('')}</ol>`,
    ...paragraphs.map((paragraph) => tag('p', paragraph)),
    button && `<a class="button" href="${escape(button.path)}">${escape(button.label)}</a>`,
  ].join('');
}

function contactHtml({ name, address, email }: Operator): string {
  const byEmail = row('By email', `<a href="mailto:${escape(email)}">${escape(email)}</a>`);
  const byPost = address ? row('By post', escape(`${name}\n${address}`)) : '';
  return `<h2>Write to us</h2><dl>${byEmail}${byPost}</dl>`;
}

/** It needs no script, since the stores' crawlers and reviewers must be able to read it. */
export function pageHtml(page: LegalPage, operator: Operator): string {
  const { title, lead, sections } = WORDING[page];
  const links = LEGAL_PAGES.map(
    (other) =>
      `<a href="/${other}"${other === page ? ' aria-current="page"' : ''}>${WORDING[other].title}</a>`,
  );
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Glassine</title>
<style>${STYLES}</style>
<header><a href="/"><img src="/icons/icon-192.png" alt="" width="32" height="32">Glassine</a></header>
<main>
${tag('h1', title)}${tag('p', lead(operator.name))}
${sections.map(sectionHtml).join('\n')}
${contactHtml(operator)}
</main>
<nav>${links.join('')}</nav>
</html>`;
}
