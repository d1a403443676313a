import escapeHtml from 'escape-html';
import type { Bytes } from '../bytes';
import { dataUrl } from '../previews/dataUrl';
import { PICTURE_TYPE } from '../previews/sizes';
import { toPlainText, type Message } from './message';
import { toHtml } from './messageHtml';

/** What one way of sending can carry. */
export interface MailAbilities {
  html: boolean;
  pictures: 'inline' | 'attached' | 'none';
}

export const TEXT_ONLY: MailAbilities = { html: false, pictures: 'none' };
export const RICH_TEXT: MailAbilities = { html: true, pictures: 'inline' };

export interface Addressees {
  to: string[];
  bcc?: string[];
}

export interface MailContents {
  subject: string;
  body: string;
  /** In place of `body`, where it can be shown. */
  html?: string;
  /** A JPEG. */
  attachment?: Bytes;
}

export type MailDraft = Addressees & MailContents;

export function contentsFor(message: Message, { html, pictures }: MailAbilities): MailContents {
  const laidOut = pictures === 'inline' ? message : { ...message, logo: null, cover: null };
  return {
    subject: message.subject,
    body: toPlainText(message),
    html: html ? toHtml(laidOut) : undefined,
    attachment: pictures === 'attached' ? message.cover?.jpeg : undefined,
  };
}

const PLAIN_STYLE =
  'padding:20px;font:15px/22px system-ui,sans-serif;white-space:pre-wrap;overflow-wrap:anywhere';

/** Made from the very contents that are sent, so that it cannot differ from them. */
export function previewOf(
  { html, body, attachment }: MailContents,
  colors: { page: string; text: string },
): string {
  return [
    `<body style="margin:0;background:${colors.page};color:${colors.text}">`,
    // Following the button would count as the client opening the link.
    '<base target="_blank"><style>a{pointer-events:none}</style>',
    html ?? `<div dir="auto" style="${PLAIN_STYLE}">${escapeHtml(body)}</div>`,
    attachment &&
      `<img src="${dataUrl(PICTURE_TYPE, attachment)}" alt="" style="display:block;width:100%">`,
  ].join('');
}
