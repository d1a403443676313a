import { getLetterhead } from '../api/contracts/presets';
import { openBrand, type Brand, type Logo } from '../brand/brand';
import { findBrandKey } from '../brand/brandKey';
import type { Bytes } from '../bytes';
import type { Gallery } from '../galleries/gallery';
import type { Item } from '../library/item';
import type { Presets } from '../presets/presets';
import type { PixelSize } from '../previews/sizes';
import { themeAt, type GalleryTheme } from '../rules/galleryThemes';
import { LANGUAGES, type Language } from '../rules/languages';
import { audienceOf, STANDARD_RIGHTS, type LinkRights } from '../rules/linkRights';
import type { Member } from '../workspaces/openWorkspace';
import { STANDARD_WORDS, type MessageKind } from './standardWords';
import { capitalised, fillIn, withoutTitle, type Wording } from './wordings';

/** A link that is about to be sent, and what it leads to. */
export interface Sending {
  /** Of the link, or of the file request or signature request that it belongs to. */
  id: string;
  kind: MessageKind;
  title: string;
  gallery?: Gallery;
  /** The first of the files or folders. */
  item?: Item;
  rights?: LinkRights;
  recipients: readonly string[];
  hasPasscode?: boolean;
  expiresAt: number | null;
  language?: Language | null;
}

export function kindOfDelivery(
  gallery: Gallery | undefined,
  rights = STANDARD_RIGHTS,
): MessageKind {
  if (!gallery) return 'files';
  const audience = audienceOf(rights);
  return audience === 'client' ? 'gallery' : audience;
}

export const languageOf = (link: Pick<Sending, 'language'>, presets: Presets): Language =>
  link.language ?? LANGUAGES.find((one) => one === presets.language) ?? 'en';

/** A signer's code is there to prove who signed, and they must be told what they are asked to sign. */
export const hidesContents = ({ kind, hasPasscode, recipients }: Sending): boolean =>
  kind !== 'contract' && kind !== 'signed' && (hasPasscode === true || recipients.length > 0);

export interface Letterhead {
  senderName: string;
  brand: Brand | null;
}

export async function loadLetterhead({ account, workspace }: Member): Promise<Letterhead> {
  const { id, ownerId } = workspace;
  const { senderName, brand } = await account.api.call(getLetterhead, { params: { id } });
  const key = brand && (await findBrandKey(account, workspace));
  return { senderName, brand: key && (await openBrand(account.primitives, key, ownerId, brand)) };
}

export interface Cover extends PixelSize {
  jpeg: Bytes;
}

export interface Message {
  language: Language;
  theme: GalleryTheme;
  subject: string;
  /** The studio's name, or the sender's. */
  from: string;
  logo: Logo | null;
  /** A brand that is a logo alone has its name in it. */
  isLogoAlone: boolean;
  cover: Cover | null;
  heading: string;
  dateline: string;
  body: string;
  button: string;
  url: string;
  /** What the client will be asked, and until when the link works. */
  notes: string[];
}

interface Makings extends Pick<Message, 'language' | 'url' | 'cover'> {
  letterhead: Letterhead;
  presets: Presets;
  wording: Wording;
  clientName: string;
}

function notesOn({ recipients, hasPasscode, expiresAt }: Sending, language: Language): string[] {
  const { locale, needsCode, needsPasscode, until } = STANDARD_WORDS[language];
  const day = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long', year: 'numeric' });
  return [
    recipients.length > 0 ? needsCode : [],
    hasPasscode ? needsPasscode : [],
    expiresAt === null ? [] : until(day.format(expiresAt)),
  ].flat();
}

/**
 * Whatever lies behind the link's gate is left out: its title, date, theme and cover. The studio's
 * usual theme stands in, which says nothing of this gallery.
 */
export function buildMessage(sending: Sending, makings: Makings): Message {
  const { language, url, letterhead, presets, wording, clientName } = makings;
  const words = STANDARD_WORDS[language];
  const shown = hidesContents(sending) ? undefined : sending;
  const untitled = words.untitled[sending.gallery ? 'gallery' : 'files'];
  const brand = sending.gallery?.showBrand === false ? null : letterhead.brand;
  const from = brand?.name || letterhead.senderName;
  const blanks = { name: clientName.trim(), title: shown?.title ?? '', studio: from };
  const fill = (text: string): string =>
    fillIn(shown ? text : withoutTitle(text, untitled), blanks);
  return {
    language,
    theme: themeAt(shown?.gallery?.theme ?? (sending.gallery ? presets.gallery.theme : 0)),
    subject: fill(wording.subject).replace(/[\r\n]+/g, ' '),
    from,
    logo: brand?.logo ?? null,
    isLogoAlone: !brand?.name,
    cover: shown ? makings.cover : null,
    heading: shown?.title ?? capitalised(untitled),
    dateline: shown?.gallery?.dateline ?? '',
    body: fill(wording.body),
    button: words[sending.kind].button,
    url,
    notes: notesOn(sending, language),
  };
}

/** For chats. The link has a line of its own, so that no app takes a full stop for part of it. */
export const toPlainText = ({ body, button, url, notes }: Message): string =>
  `${body}\n\n${button}\n${url}\n\n${notes.join(' ')}`.trim();
