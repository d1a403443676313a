// What the comments panel and the pins on the picture share.
import { withText, type WithText } from '@glassine/core/activity/comments';
import type { CommentRow, DeletedPin } from '@glassine/core/api/contracts/clientActions';
import { remembered } from '@glassine/core/lists';
import type { Mark } from '@glassine/core/review/marks';
import { signal, type Signal } from '@preact/signals';
import { picks } from '../activity/picks';
import { storedDraftKey } from '../activity/useDraft';
import { useGallery } from '../activity/useGallery';
import { useLink } from '../link/useLink';
import { storage } from '../platform/storage';

/** Its text is undefined for a moment, and null if it cannot be read. */
export type Note = CommentRow & Partial<WithText<object>>;

/** True while the picture is waiting for a pin or a stroke. */
export const isMarking = signal(false);

/** The comment that is being pointed at, in the panel or by its pin. */
export const litId = signal<string | null>(null);

const bodies = new Map<string, Signal<WithText<object> | undefined>>();

/** A photo's comments, oldest first. Each is decrypted once. */
export function useThread(photoId: string): { comments: Note[]; deletedPins: DeletedPin[] } {
  const { cipher } = useLink();
  const { key } = useGallery();

  function open(row: CommentRow): Signal<WithText<object> | undefined> {
    const body = signal<WithText<object>>();
    void withText(cipher, key, row).then(
      ({ text, mark, pin }) => (body.value = { text, mark, pin }),
    );
    return body;
  }

  const { comments, deletedPins = [] } = picks.value;
  const isOnPhoto = (row: { photoId: string }): boolean => row.photoId === photoId;
  return {
    comments: comments.filter(isOnPhoto).map((row) => ({
      ...row,
      ...remembered(bodies, row.id + row.bodyEnc, () => open(row)).value,
    })),
    deletedPins: deletedPins.filter(isOnPhoto),
  };
}

const draftMarks = new Map<string, Signal<Mark | null>>();

/** The pin of the comment that is being written on a version. Like its text, it outlives a reload. */
export function draftMarkOn(versionId: string): Signal<Mark | null> {
  const key = storedDraftKey(`mark.${versionId}`);
  return remembered(draftMarks, key, () => {
    const draft = signal(JSON.parse(storage.get(key) ?? 'null') as Mark | null);
    draft.subscribe((mark) =>
      mark ? storage.set(key, JSON.stringify(mark)) : storage.remove(key),
    );
    return draft;
  });
}
