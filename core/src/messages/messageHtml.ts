// Tables and inline styles, in faces that every computer has: pasting drops style sheets, and
// Outlook lays mail out with Word. Nothing is fetched, so nobody learns that it was read.
import escapeHtml from 'escape-html';
import type { Bytes } from '../bytes';
import { dataUrl } from '../previews/dataUrl';
import { PICTURE_TYPE } from '../previews/sizes';
import type { Message } from './message';

const WIDTH = 560;
/** So that a portrait does not push the button out of sight. */
const TALLEST_COVER = 480;
const LOGO_HEIGHT = 44;

const SANS = 'font-family:Helvetica,Arial,sans-serif';
const SERIF = `font-family:Georgia,'Times New Roman',serif`;
const SANS_THEMES = ['studio', 'darkroom'];
const CAPITALS = `${SANS};font-size:12px;line-height:18px;letter-spacing:3px;text-transform:uppercase`;
const TABLE = 'table role="presentation" border="0" cellpadding="0" cellspacing="0"';

export interface InlinePicture {
  name: 'logo' | 'cover';
  mimeType: string;
  bytes: Bytes;
}

type SourceOf = (picture: InlinePicture) => string;

const embedded: SourceOf = ({ mimeType, bytes }) => dataUrl(mimeType, bytes);

const row = (style: string, content: string): string =>
  content && `<tr><td align="center" dir="auto" style="${style}">${content}</td></tr>`;

const lines = (text: string): string => escapeHtml(text).replaceAll('\n', '<br>');

function masthead({ from, logo, isLogoAlone, theme }: Message, sourceOf: SourceOf): string {
  const name = row(`padding:0 16px 28px;color:${theme.text};${CAPITALS}`, escapeHtml(from));
  if (!logo) return name;
  // Mail cannot reverse a logo, so one that the page would hide stands on a plate.
  const isHidden = (theme.dark ? ['black', 'dark'] : ['white', 'light']).includes(logo.tone ?? '');
  const plate = isHidden
    ? ` bgcolor="${theme.text}" style="padding:8px 12px;border-radius:6px"`
    : '';
  const source = sourceOf({ name: 'logo', ...logo });
  const style = `display:block;border:0;height:auto;max-height:${LOGO_HEIGHT}px;max-width:220px`;
  const image = `<img src="${source}" alt="${isLogoAlone ? escapeHtml(from) : ''}" height="${LOGO_HEIGHT}" style="${style}">`;
  const mark = `<${TABLE}><tr><td${plate}>${image}</td></tr></table>`;
  return isLogoAlone ? row('padding:0 0 28px', mark) : row('padding:0 0 12px', mark) + name;
}

function coverRow({ cover, theme }: Message, sourceOf: SourceOf): string {
  if (!cover)
    return row(`border-top:1px solid ${theme.muted};font-size:0;line-height:44px`, '&nbsp;');
  const width = Math.round(Math.min(WIDTH, (TALLEST_COVER * cover.width) / cover.height));
  const source = sourceOf({ name: 'cover', mimeType: PICTURE_TYPE, bytes: cover.jpeg });
  const style = `display:block;border:0;width:100%;max-width:${width}px;height:auto`;
  return row('padding:0 0 32px', `<img src="${source}" alt="" width="${width}" style="${style}">`);
}

function headingRows({ heading, dateline, theme }: Message): string {
  const face = SANS_THEMES.includes(theme.name) ? `${SANS};letter-spacing:-0.5px` : SERIF;
  const style = `margin:0;color:${theme.text};${face};font-size:32px;line-height:38px;font-weight:normal`;
  return (
    row('padding:0 16px', `<h1 style="${style}">${escapeHtml(heading)}</h1>`) +
    row(`padding:10px 16px 10px;color:${theme.muted};${CAPITALS}`, escapeHtml(dateline))
  );
}

/** The cell is the button, since Outlook gives a link neither padding nor a background. */
function buttonRow({ button, url, theme }: Message): string {
  const style = `display:inline-block;padding:16px 32px;color:${theme.page};${SANS};font-size:16px;line-height:20px;font-weight:bold;text-decoration:none`;
  const link = `<a href="${escapeHtml(url)}" style="${style}">${escapeHtml(button)}</a>`;
  const cell = `<td align="center" bgcolor="${theme.accent}" style="border-radius:6px;mso-padding-alt:16px 32px">${link}</td>`;
  return row('padding:28px 16px 0', `<${TABLE}><tr>${cell}</tr></table>`);
}

/** A fragment, which stands alone when pasted. Its pictures are embedded unless `sourceOf` names them. */
export function toHtml(message: Message, sourceOf = embedded): string {
  const { theme, language, body, notes } = message;
  const paragraph = `padding:18px 20px 0;color:${theme.text};${SANS};font-size:16px;line-height:25px`;
  const note = `padding:20px 20px 0;color:${theme.muted};${SANS};font-size:13px;line-height:20px`;
  return [
    `<${TABLE} width="100%" lang="${language}"><tr>`,
    `<td align="center" bgcolor="${theme.page}" style="padding:36px 16px 44px;background-color:${theme.page}">`,
    `<!--[if mso]><${TABLE} width="${WIDTH}"><tr><td><![endif]-->`,
    `<${TABLE} width="100%" style="max-width:${WIDTH}px;table-layout:fixed;word-wrap:break-word">`,
    masthead(message, sourceOf),
    coverRow(message, sourceOf),
    headingRows(message),
    ...body.split(/\n{2,}/).map((text) => row(paragraph, lines(text))),
    buttonRow(message),
    row(note, lines(notes.join('\n'))),
    '</table><!--[if mso]></td></tr></table><![endif]--></td></tr></table>',
  ].join('');
}
