import { listHidden } from '../api/contracts/audiences';
import type { Bytes } from '../bytes';
import { markedVariant } from '../crypto/renditions';
import { openLibraryFile } from '../downloads/libraryFiles';
import { readWhole } from '../downloads/streams';
import { photoIdOf } from '../galleries/arrangement';
import { loadContents } from '../galleries/loadGalleries';
import { filesAmong, isFile, type FileItem, type Item } from '../library/item';
import type { Library } from '../library/library';
import { readJpegHeader } from '../previews/jpegHeader';
import type { ShrinkJpeg } from '../previews/previews';
import { fitWithin } from '../previews/sizes';
import {
  hasWholeFiles,
  isForGuests,
  SHOWN_WHOLE,
  STANDARD_RIGHTS,
  type LinkRights,
} from '../rules/linkRights';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { hidesContents, type Cover, type Sending } from './message';

/** Twice the width of the message, for a sharp screen. */
const COVER_EDGE = 1200;
const COVER_QUALITY = 0.8;

/** The gallery's files that a link with these rights shows, with the chosen cover first. */
async function filesInView(
  open: OpenWorkspace,
  id: string,
  rights: LinkRights,
): Promise<FileItem[]> {
  const [{ gallery, arrangement }, hidden, library] = await Promise.all([
    loadContents(open, id),
    isForGuests(rights) ? open.account.api.call(listHidden, { params: { id } }) : undefined,
    open.sync(),
  ]);
  const hiddenIds = new Set(hidden?.items.map((item) => item.id));
  const fileIds = arrangement.sections
    .filter(({ id = '' }) => !hiddenIds.has(id) && (rights.sectionIds?.includes(id) ?? true))
    .flatMap((section) => section.fileIds)
    .filter((fileId) => !hiddenIds.has(photoIdOf(arrangement, fileId)));
  const chosen = fileIds.filter((fileId) => fileId === gallery.coverFileId);
  return filesAmong(library, [...chosen, ...fileIds]).filter((file) => !file.isHeld);
}

/** What a client sent in shows only through a link to that very item. */
function picturesOf(item: Item | undefined, library: Library): readonly FileItem[] {
  if (!item) return [];
  return isFile(item) ? [item] : library.summary(item.id).covers.filter((file) => !file.isHeld);
}

/**
 * The picture that the link itself would show first, exactly as the link is served it. There is
 * none behind a gate, nor for a watermarked link until a photo has been marked.
 */
export async function readCover(open: OpenWorkspace, sending: Sending): Promise<Bytes | null> {
  if (hidesContents(sending)) return null;
  const { gallery, item, rights = STANDARD_RIGHTS } = sending;
  const variant = rights.watermark ? markedVariant('preview') : 'preview';
  const shown = gallery
    ? await filesInView(open, gallery.id, rights)
    : picturesOf(item, open.library);
  const cover = shown.find(
    (file) => file.pictures[variant] && (hasWholeFiles(rights) || !SHOWN_WHOLE.test(file.mimeType)),
  );
  return cover ? readWhole(openLibraryFile(open.account, cover, variant)) : null;
}

/** It is never cropped, which could cut a watermark off. */
export async function loadCover(
  open: OpenWorkspace,
  sending: Sending,
  shrink: ShrinkJpeg,
): Promise<Cover | null> {
  const preview = await readCover(open, sending);
  const whole = preview && readJpegHeader(preview);
  if (!preview || !whole) return null;
  const size = fitWithin(whole, COVER_EDGE);
  return { ...size, jpeg: await shrink(preview, size, COVER_QUALITY) };
}
