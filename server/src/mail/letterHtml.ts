import escapeHtml from 'escape-html';
import { CLIENT_WORDS } from './clientWords';
import type { Letter } from './letter';

const FONT = `font-family:-apple-system,'Segoe UI',Inter,Roboto,Helvetica,Arial,sans-serif`;

// Inline, and laid out with tables, since many mail apps drop style sheets and Outlook ignores widths.
const STYLES = {
  page: 'margin:0;padding:32px 16px;background:#F4F1EC',
  column: `max-width:520px;table-layout:fixed;overflow-wrap:anywhere;${FONT}`,
  masthead: 'padding:22px 28px;border-radius:24px 24px 0 0;background:#1D4E89',
  print:
    'width:18px;height:20px;margin:0 auto -10px;border-radius:2px;background:#FFFFFF;transform:rotate(8deg)',
  sleeve: 'width:26px;height:16px;border-radius:4px;background:#8DBBF0;opacity:0.85',
  brand: 'padding-left:11px;color:#FFFFFF;font-size:19px;font-weight:700;letter-spacing:-0.2px',
  card: 'padding:30px 28px 32px;border-radius:0 0 24px 24px;background:#FFFFFF',
  heading: 'margin:0 0 4px;color:#201D1A;font-size:26px;line-height:32px;letter-spacing:-0.3px',
  paragraph: 'margin:12px 0 0;color:#57524B;font-size:16px;line-height:24px',
  row: 'margin:13px 0 0;padding:13px 0 0;border-top:1px solid #E9E8E8;color:#201D1A;font-size:16px;line-height:22px',
  code: 'margin:24px 0 0;padding:20px 0 20px 8px;border-radius:14px;background:#F4F1EC;color:#201D1A;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center',
  button:
    'display:block;margin:26px 0 0;padding:15px;border-radius:14px;background:#1D4E89;color:#FFFFFF;font-size:16px;font-weight:600;text-align:center;text-decoration:none',
  footnote: 'margin:16px 28px 0;color:#6F685F;font-size:13px;line-height:19px',
  preview: 'display:none',
};

const DARK_STYLES: Partial<typeof STYLES> = {
  page: 'background:#0D0D0F',
  card: 'background:#1B1B1F',
  heading: 'color:#ECEAE6',
  paragraph: 'color:#B9B4AC',
  row: 'border-color:#303033;color:#ECEAE6',
  code: 'background:#0D0D0F;color:#ECEAE6',
  button: 'background:#8DBBF0;color:#0B1B2E',
  footnote: 'color:#948F87',
};

const DARK_SHEET = Object.entries(DARK_STYLES)
  .map(([name, rules]) => `.${name}{${`${rules};`.replaceAll(';', '!important;')}}`)
  .join('');

const styled = (name: keyof typeof STYLES): string => `class="${name}" style="${STYLES[name]}"`;

const block = (name: keyof typeof STYLES, text: string | undefined): string =>
  text ? `<p ${styled(name)}>${escapeHtml(text)}</p>` : '';

const TABLE = 'table role="presentation" cellpadding="0" cellspacing="0"';

/** The mark is two boxes, not an image: a letter that fetches nothing cannot report being read. */
const MASTHEAD = `<${TABLE}><tr><td><div ${styled('print')}></div><div ${styled('sleeve')}></div></td><td ${styled('brand')}>Glassine</td></tr></table>`;

function card({ heading, paragraphs, rows = [], code, button }: Letter): string {
  return [
    `<h1 ${styled('heading')}>${escapeHtml(heading)}</h1>`,
    ...paragraphs.map((text) => block('paragraph', text)),
    ...rows.map((text) => block('row', text)),
    block('code', code),
    button &&
      `<a href="${escapeHtml(button.url)}" ${styled('button')}>${escapeHtml(button.label)}</a>`,
  ].join('');
}

const stopLink = ({ stop, language = 'en' }: Letter): string =>
  stop
    ? `<p ${styled('footnote')}><a href="${escapeHtml(stop.pageUrl)}" style="color:inherit">${CLIENT_WORDS[language].stop}</a></p>`
    : '';

export function toHtml(letter: Letter): string {
  const { locale } = CLIENT_WORDS[letter.language ?? 'en'];
  return [
    `<!doctype html><html lang="${locale}"><head><meta charset="utf-8">`,
    '<meta name="viewport" content="width=device-width,initial-scale=1">',
    '<meta name="color-scheme" content="light dark">',
    `<title>${escapeHtml(letter.subject)}</title>`,
    `<style>@media (prefers-color-scheme:dark){${DARK_SHEET}}</style></head>`,
    `<body ${styled('page')}>${block('preview', letter.rows?.[0] ?? letter.paragraphs[0])}`,
    `<${TABLE} width="100%" align="center" ${styled('column')}>`,
    `<tr><td ${styled('masthead')}>${MASTHEAD}</td></tr>`,
    `<tr><td ${styled('card')}>${card(letter)}</td></tr>`,
    `<tr><td>${block('footnote', letter.footnote)}${stopLink(letter)}</td></tr>`,
    '</table></body></html>',
  ].join('');
}
