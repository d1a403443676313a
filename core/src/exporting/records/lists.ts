import { groupBy } from '../../lists';
import type { Deed, GalleryRecord, Photo, Picked } from './gallery';

/** The photos that one person sent, hearted, approved or has picked so far. */
export interface PersonsList {
  name: string;
  state: string;
  by: string;
  note?: string | null;
  picks: (Deed & { photo: Photo })[];
}

const STATES = { sent: 'Sent', reopened: 'Sent, then reopened', replaced: 'Sent, then replaced' };

const KINDS: Partial<Record<Picked['kind'], string>> = {
  heart: 'Hearts',
  approval: 'Approved',
  changeRequest: 'Changes asked for',
};

export function listsIn({ selections, picks }: GalleryRecord): PersonsList[] {
  const sent = selections.map(({ list, state, note, photos, ...deed }) => ({
    name: list ?? 'Selection',
    state: STATES[state],
    by: deed.by,
    note,
    picks: photos.map((photo) => ({ ...deed, photo })),
  }));
  const groups = groupBy(picks, ({ kind, list, personId }) => [kind, personId, list].join());
  const held = [...groups.values()].flatMap((picks) =>
    picks.slice(0, 1).map(({ kind, list, by }) => ({
      name: KINDS[kind] ?? list ?? '',
      state: kind === 'pick' ? 'Picked' : '',
      by,
      picks,
    })),
  );
  return [...sent, ...held];
}
