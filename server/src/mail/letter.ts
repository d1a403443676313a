import type { Mail } from '../adapters/mail/mailer';
import { toHtml } from './letterHtml';

/** Every mail is one of these. Each field is plain text, whoever wrote it. */
export interface Letter {
  to: string;
  subject: string;
  /** The same in every letter of a kind. */
  heading: string;
  paragraphs: string[];
  /** Short lines, set as the rows of a list. */
  rows?: string[];
  code?: string;
  /** Never a share link: the server must not know one. */
  button?: { label: string; url: string };
  footnote?: string;
}

export function composeMail(letter: Letter): Mail {
  const { to, subject, heading, paragraphs, rows = [], code, button, footnote } = letter;
  const link = button && `${button.label}: ${button.url}`;
  const blocks = [heading, ...paragraphs, ...rows, code, link, footnote];
  return { to, subject, text: blocks.filter(Boolean).join('\n\n'), html: toHtml(letter) };
}
