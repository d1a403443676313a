import type { Language } from '@glassine/core/rules/languages';
import type { Mail } from '../adapters/mail/mailer';
import { CLIENT_WORDS } from './clientWords';
import { toHtml } from './letterHtml';

/** Every mail is one of these. Each field is plain text, whoever wrote it. */
export interface Letter {
  to: string;
  /** English unless given. */
  language?: Language;
  /** The address of the account that had it sent to someone else, whose allowance it uses. */
  causedBy?: string;
  /** For someone who may never have heard of that account, it holds nothing that a user wrote. */
  subject: string;
  /** The same in every letter of a kind and a language. */
  heading: string;
  paragraphs: string[];
  /** Short lines, set as the rows of a list. */
  rows?: string[];
  code?: string;
  /** Never a share link: the server must not know one. */
  button?: { label: string; url: string };
  footnote?: string;
  /** Where one click stops such letters: a page for a person, and a route for their mail app. */
  stop?: { pageUrl: string; postUrl: string };
}

export function composeMail(letter: Letter): Mail {
  const { to, subject, heading, paragraphs, rows = [], code, button, footnote, stop } = letter;
  const link = button && `${button.label}: ${button.url}`;
  const blocks = [
    heading,
    ...paragraphs,
    ...rows,
    code,
    link,
    footnote,
    stop && `${CLIENT_WORDS[letter.language ?? 'en'].stop}: ${stop.pageUrl}`,
  ];
  // RFC 8058.
  const headers = stop && {
    'List-Unsubscribe': `<${stop.postUrl}>`,
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
  return { to, subject, text: blocks.filter(Boolean).join('\n\n'), html: toHtml(letter), headers };
}
