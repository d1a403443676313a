import { groupBy } from '../../lists';
import type { Batch, GalleryBinding, SavedBatches } from './savedBatches';
import { advance, hasWorkLeft, type Upload, type UploadEvent } from './upload';

function eventAtLaunch({ stopped }: Batch, { cause }: Upload): UploadEvent {
  // A stop is saved before its cancellations are, so those are made again.
  if (stopped) return { type: 'cancel' };
  // A refusal that the app could not explain may have ended with an update, and a browser's
  // permission may have been given since.
  return { type: cause === 'refused' || cause === 'not_allowed' ? 'retry' : 'relaunch' };
}

/** The batches in memory. Every change passes through here, and is then saved. */
export class Batches {
  readonly byId = new Map<string, Batch>();
  readonly #places = new Map<string, { batch: Batch; index: number }>();
  readonly #saved: SavedBatches | null;
  readonly #onChange: (upload?: Upload) => void;

  constructor(saved: SavedBatches | null, onChange: (upload?: Upload) => void) {
    this.#saved = saved;
    this.#onChange = onChange;
  }

  get(uploadId: string): Upload | undefined {
    const place = this.#places.get(uploadId);
    return place?.batch.uploads[place.index];
  }

  all(): Upload[] {
    return [...this.byId.values()].flatMap(({ uploads }) => uploads);
  }

  add(batch: Batch): void {
    this.#saved?.saveAll(batch);
    this.#enter(batch);
  }

  /** Adds to a batch. A section that both have planned, under two ids, keeps its first place. */
  extend(batch: Batch, uploads: readonly Upload[], gallery?: GalleryBinding): void {
    const fromIndex = batch.uploads.length;
    for (const upload of uploads) batch.uploads.push(upload);
    if (batch.gallery && gallery) {
      const both = [...batch.gallery.sections, ...gallery.sections];
      const distinct = new Map(both.map((section) => [section.id, section])).values();
      const sections = [...groupBy(distinct, ({ name }) => name).values()].flat();
      batch.gallery = { ...batch.gallery, sections };
    }
    this.#saved?.saveAll(batch, fromIndex);
    this.#enter(batch);
  }

  restore(batch: Batch): void {
    const uploads = batch.uploads.map((upload) => advance(upload, eventAtLaunch(batch, upload)));
    const restored = { ...batch, uploads };
    this.#enter(restored);
    restored.uploads.forEach((upload) => this.#onChange(upload));
    this.#removeIfEnded(restored);
  }

  apply(uploadId: string, event: UploadEvent): void {
    const place = this.#places.get(uploadId);
    const before = this.get(uploadId);
    if (!place || !before) return;
    const after = advance(before, event);
    if (after === before) return;
    place.batch.uploads[place.index] = after;
    this.#saved?.saveAt(place.batch, place.index);
    this.#onChange(after);
    this.#removeIfEnded(place.batch);
  }

  change(batch: Batch, changes: Partial<Omit<Batch, 'id' | 'uploads'>>): void {
    if (!this.byId.has(batch.id)) return;
    Object.assign(batch, changes);
    this.#saved?.saveHead(batch);
    this.#onChange();
    this.#removeIfEnded(batch);
  }

  async saved(): Promise<void> {
    await this.#saved?.saved();
  }

  #enter(batch: Batch): void {
    this.byId.set(batch.id, batch);
    batch.uploads.forEach(({ id }, index) => this.#places.set(id, { batch, index }));
    this.#onChange();
  }

  #removeIfEnded(batch: Batch): void {
    if (!batch.dismissed || batch.isExpected || batch.uploads.some(hasWorkLeft)) return;
    this.byId.delete(batch.id);
    for (const { id } of batch.uploads) this.#places.delete(id);
    this.#saved?.remove(batch.id);
  }
}
