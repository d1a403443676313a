import escapeHtml from 'escape-html';
import type { Mail } from '../adapters/mail/mailer';

/** Every mail is one of these. Each field is plain text, whoever wrote it. */
export interface Letter {
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  /** Never a share link: the server must not know one. */
  button?: { label: string; url: string };
  footnote?: string;
}

const FONT = `font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif`;

const STYLES = {
  page: `margin:0;padding:32px 16px;background:#F4F1EC;${FONT}`,
  brand: 'max-width:480px;margin:0 auto 16px;color:#1D4E89;font-size:17px;font-weight:700',
  card: 'max-width:416px;margin:0 auto;padding:32px;border-radius:24px;background:#FFFFFF;overflow-wrap:anywhere',
  heading: 'margin:0;color:#201D1A;font-size:24px;line-height:30px',
  paragraph: 'margin:12px 0 0;color:#57524B;font-size:16px;line-height:24px',
  code: 'margin:24px 0 0;padding:18px;border-radius:14px;background:#F4F1EC;color:#201D1A;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center',
  button:
    'display:block;margin:24px 0 0;padding:15px;border-radius:14px;background:#1D4E89;color:#FFFFFF;font-size:16px;font-weight:600;text-align:center;text-decoration:none',
  footnote: 'max-width:480px;margin:16px auto 0;color:#6F685F;font-size:13px;line-height:18px',
};

const block = (style: keyof typeof STYLES, text: string | undefined): string =>
  text ? `<p style="${STYLES[style]}">${escapeHtml(text)}</p>` : '';

function toHtml({ heading, paragraphs, code, button, footnote }: Letter): string {
  return [
    '<!doctype html><html lang="en-GB"><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width,initial-scale=1">',
    `<body style="${STYLES.page}">`,
    block('brand', 'Glassine'),
    `<div style="${STYLES.card}"><h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>`,
    ...paragraphs.map((text) => block('paragraph', text)),
    block('code', code),
    button &&
      `<a href="${escapeHtml(button.url)}" style="${STYLES.button}">${escapeHtml(button.label)}</a>`,
    '</div>',
    block('footnote', footnote),
    '</body></html>',
  ].join('');
}

export function composeMail(letter: Letter): Mail {
  const { to, subject, heading, paragraphs, code, button, footnote } = letter;
  const blocks = [
    heading,
    ...paragraphs,
    code,
    button && `${button.label}: ${button.url}`,
    footnote,
  ];
  return { to, subject, text: blocks.filter(Boolean).join('\n\n'), html: toHtml(letter) };
}
