// Written here because the MIME builders that run in a browser all add a From and a Message-ID,
// and a draft must leave both to the mail app that opens it.
import { textToBytes, toBase64, type Bytes } from '../bytes';
import { chunks } from '../lists';
import type { Addressees } from './drafts';
import { toPlainText, type Message } from './message';
import { toHtml, type InlinePicture } from './messageHtml';

const CRLF = '\r\n';
/** Of four bytes at most, which keeps a header's line within 76. */
const CHARACTERS_PER_WORD = 9;

const encodedWords = (text: string): string =>
  chunks([...text], CHARACTERS_PER_WORD)
    .map((some) => `=?UTF-8?B?${toBase64(textToBytes(some.join('')))}?=`)
    .join(`${CRLF} `);

const part = (headers: string[], bytes: Bytes): string =>
  [
    ...headers,
    'Content-Transfer-Encoding: base64',
    '',
    ...(toBase64(bytes).match(/.{1,76}/g) ?? []),
  ].join(CRLF);

const textPart = (type: string, text: string): string =>
  part([`Content-Type: text/${type}; charset=UTF-8`], textToBytes(text.replaceAll('\n', CRLF)));

/** No boundary can occur in a part, since base 64 has no underscore. */
function multipart(type: string, parts: string[], parameters = ''): string {
  const boundary = `=_${type}`;
  return [
    `Content-Type: multipart/${type};${parameters} boundary="${boundary}"`,
    '',
    ...parts.flatMap((one) => [`--${boundary}`, one]),
    `--${boundary}--`,
  ].join(CRLF);
}

/** A file that a mail app opens as an unsent message. `id` tells its pictures from other messages'. */
export function toEml(message: Message, { to, bcc = [] }: Addressees, id: string): Bytes {
  const pictures: string[] = [];
  function attach({ name, mimeType, bytes }: InlinePicture): string {
    const headers = [
      `Content-Type: ${mimeType}`,
      `Content-ID: <${name}@${id}>`,
      `Content-Disposition: inline; filename="${mimeType.replace('image/', `${name}.`)}"`,
    ];
    pictures.push(part(headers, bytes));
    return `cid:${name}@${id}`;
  }

  const page = `<!doctype html><html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"></head><body style="margin:0">${toHtml(message, attach)}</body></html>`;
  const html = textPart('html', page);
  const lines = [
    // Outlook reads the first, and Apple Mail the second.
    'X-Unsent: 1',
    'X-Uniform-Type-Identifier: com.apple.mail-draft',
    ...Object.entries({ To: to, Bcc: bcc })
      .filter(([, addresses]) => addresses.length > 0)
      .map(([header, addresses]) => `${header}: ${addresses.join(`,${CRLF} `)}`),
    `Subject: ${encodedWords(message.subject)}`,
    'MIME-Version: 1.0',
    multipart('alternative', [
      textPart('plain', toPlainText(message)),
      pictures.length > 0 ? multipart('related', [html, ...pictures], ' type="text/html";') : html,
    ]),
  ];
  return textToBytes(lines.join(CRLF) + CRLF);
}
