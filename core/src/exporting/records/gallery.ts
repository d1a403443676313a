import { withText } from '../../activity/comments';
import { listHidden } from '../../api/contracts/audiences';
import { readLists } from '../../api/contracts/choosing';
import {
  listActionRecords,
  type ActionRecord,
  type RecordKind,
} from '../../api/contracts/exporting';
import { allPages } from '../../api/contracts/paging';
import { withName } from '../../choosing/namedLists';
import { fileIdsOf, photoIdOf, type GalleryOrder } from '../../galleries/arrangement';
import type { Gallery } from '../../galleries/gallery';
import { loadContents } from '../../galleries/loadGalleries';
import { catalogueNamesOf } from '../../library/item';
import { remembered } from '../../lists';
import type { Mark } from '../../review/marks';
import { isoTime, UNREADABLE, type Run } from '../run';
import { whereIn, type Scope } from '../scope';

export interface Photo {
  /** The same through every version of the photo. */
  id: string;
  fileId: string;
  name: string;
  cameraName: string;
  /** From the export's own folder. Null if the file is not in the export. */
  path: string | null;
}

export interface Deed {
  by: string;
  /** Tells apart two people of one name. Null for the studio. */
  personId: string | null;
  email: string | null;
  role: 'client' | 'guest' | 'studio';
  at: string | null;
}

export interface Picked extends Deed {
  kind: ActionRecord['type'];
  list: string | null;
  photo: Photo;
}

export interface Selection extends Deed {
  list: string | null;
  state: 'sent' | 'reopened' | 'replaced';
  note: string | null;
  photos: Photo[];
}

export interface Comment extends Deed {
  /** The version that it was made on. */
  photo: Photo;
  /** The client whom the studio answered. */
  to: string | null;
  /** Null if it could not be read. */
  text: string | null;
  /** A pin or a stroke, from 0 to 10,000 across and down. */
  mark?: Mark;
  /** The number by which other comments refer to it. */
  pin?: number;
  resolvedAt: string | null;
}

/** What `gallery.json` holds. */
export interface GalleryRecord extends Pick<
  Gallery,
  'id' | 'title' | 'dateline' | 'note' | 'layout'
> {
  order: GalleryOrder;
  createdAt: string | null;
  publishedAt: string | null;
  sections: { name: string; photos: (Photo & { isHidden: boolean })[] }[];
  lists: { name: string; least: number | null; most: number | null; dueOn: string | null }[];
  picks: Picked[];
  selections: Selection[];
  comments: Comment[];
}

type Opened = Omit<ActionRecord, 'list'> & {
  list: string | null;
  text: string | null;
  mark?: Mark;
  pin?: number;
};

function deedOf({ repliedBy, client, visitorId, email, isGuest, createdAt }: Opened): Deed {
  const at = isoTime(createdAt);
  if (repliedBy !== null)
    return { by: repliedBy || 'The studio', personId: null, email: null, role: 'studio', at };
  const role = isGuest ? 'guest' : 'client';
  return { by: client || `A ${role}`, personId: visitorId, email, role, at };
}

function stateOf({ isSuperseded, reopenedAt }: Opened): Selection['state'] {
  if (isSuperseded) return 'replaced';
  return reopenedAt === null ? 'sent' : 'reopened';
}

async function loadActions(
  { account }: Run,
  gallery: Gallery,
  kind: RecordKind,
): Promise<Opened[]> {
  const { api, primitives } = account;
  const rows = await allPages('records', (query) =>
    api.call(listActionRecords, { params: { id: gallery.id }, query: { ...query, kind } }),
  );
  const lists = new Map<string, Promise<{ name: string }>>();
  return Promise.all(
    rows.map(async ({ list, ...row }) => {
      const named =
        list && remembered(lists, list.id, () => withName(primitives, gallery.key, list));
      const opened = await withText(primitives, gallery.key, row);
      return { ...opened, list: named && ((await named).name || 'Unnamed list') };
    }),
  );
}

function listUnreadable(run: Run, where: string, actions: Opened[]): void {
  for (const action of actions.filter(({ bodyEnc, text }) => bodyEnc && text === null)) {
    const name = `A comment by ${deedOf(action).by}`;
    run.problems.push({ name, where, reason: UNREADABLE.damaged });
  }
}

export async function loadGalleryRecord(
  run: Run,
  scope: Scope,
  gallery: Gallery,
): Promise<GalleryRecord> {
  const { api, primitives } = run.account;
  const { id, title, dateline, note, layout } = gallery;
  const [{ arrangement }, { lists }, hidden, picks, selections, comments] = await Promise.all([
    loadContents(scope.open, id),
    api.call(readLists, { params: { id } }),
    api.call(listHidden, { params: { id } }),
    loadActions(run, gallery, 'picks'),
    loadActions(run, gallery, 'selections'),
    loadActions(run, gallery, 'comments'),
  ]);
  listUnreadable(run, whereIn(scope, 'Galleries', title), [...selections, ...comments]);
  const hiddenIds = new Set(hidden.items.map((item) => item.id));
  const fileNow = new Map(fileIdsOf(arrangement).map((one) => [photoIdOf(arrangement, one), one]));

  function photoOf(photoId: string | null, ownFileId?: string | null): Photo {
    const fileId = ownFileId ?? photoId ?? '';
    const file = scope.tree.get(fileId) ?? scope.open.confirmed(fileId);
    return {
      id: photoId ?? '',
      fileId,
      name: file?.name ?? 'A deleted photo',
      cameraName: file ? catalogueNamesOf(file)[0] : '',
      path: run.ledger.pathOf(fileId) ?? null,
    };
  }

  /** A heart follows its photo through retouching, while an approval is of one version. */
  const pickedPhoto = ({ type, photoId, fileId }: Opened): Photo =>
    photoOf(photoId, (['heart', 'pick'].includes(type) && fileNow.get(photoId ?? '')) || fileId);

  const named = await Promise.all(lists.map((list) => withName(primitives, gallery.key, list)));
  return {
    id,
    title,
    dateline,
    note,
    layout,
    order: arrangement.order,
    createdAt: isoTime(gallery.createdAt),
    publishedAt: isoTime(gallery.publishedAt),
    sections: arrangement.sections.map((section) => ({
      name: section.name,
      photos: section.fileIds
        .filter((fileId) => scope.tree.get(fileId))
        .map((fileId) => photoOf(photoIdOf(arrangement, fileId), fileId))
        .map((photo) => ({
          ...photo,
          isHidden: hiddenIds.has(photo.id) || hiddenIds.has(section.id ?? ''),
        })),
    })),
    lists: named.map(({ name, selectionMin: least, selectionMax: most, dueOn }) => ({
      name,
      least,
      most,
      dueOn,
    })),
    picks: picks.map((one) => ({
      ...deedOf(one),
      kind: one.type,
      list: one.list,
      photo: pickedPhoto(one),
    })),
    selections: selections.map((one) => ({
      ...deedOf(one),
      list: one.list,
      state: stateOf(one),
      note: one.text,
      photos: (one.photoIds ?? []).map((photoId, index) => photoOf(photoId, one.fileIds?.[index])),
    })),
    comments: comments.map((one) => ({
      ...deedOf(one),
      photo: photoOf(one.photoId, one.fileId),
      to: (one.repliedBy !== null && one.client) || null,
      text: one.text,
      mark: one.mark,
      pin: one.pin,
      resolvedAt: isoTime(one.resolvedAt),
    })),
  };
}
