import type { Batch, Journal } from './savedBatches';
import { advance, type Upload, type UploadEvent } from './upload';

/** The batches in memory. Every change passes through here, and on to the journal. */
export class Ledger {
  readonly batches = new Map<string, Batch>();
  readonly #places = new Map<string, { batch: Batch; index: number }>();
  readonly #journal: Journal | null;
  readonly #onChange: (upload?: Upload) => void;

  constructor(journal: Journal | null, onChange: (upload?: Upload) => void) {
    this.#journal = journal;
    this.#onChange = onChange;
  }

  get(uploadId: string): Upload | undefined {
    const place = this.#places.get(uploadId);
    return place?.batch.uploads[place.index];
  }

  all(): Upload[] {
    return [...this.batches.values()].flatMap(({ uploads }) => uploads);
  }

  add(batch: Batch): void {
    this.#journal?.saveAll(batch);
    this.#enter(batch);
  }

  /** A stop is saved before its cancellations are, so those are made again here. */
  restore(batch: Batch): void {
    const event = { type: batch.stopped ? 'cancel' : 'relaunch' } as const;
    const restored = { ...batch, uploads: batch.uploads.map((upload) => advance(upload, event)) };
    this.#enter(restored);
    restored.uploads.forEach((upload) => this.#onChange(upload));
    this.#forgetIfSpent(restored);
  }

  apply(uploadId: string, event: UploadEvent): void {
    const place = this.#places.get(uploadId);
    const before = this.get(uploadId);
    if (!place || !before) return;
    const after = advance(before, event);
    if (after === before) return;
    place.batch.uploads[place.index] = after;
    this.#journal?.saveAt(place.batch, place.index);
    this.#onChange(after);
    this.#forgetIfSpent(place.batch);
  }

  mark(batch: Batch, flag: 'stopped' | 'dismissed'): void {
    batch[flag] = true;
    this.#journal?.saveHead(batch);
    this.#onChange();
    this.#forgetIfSpent(batch);
  }

  async saved(): Promise<void> {
    await this.#journal?.saved();
  }

  #enter(batch: Batch): void {
    this.batches.set(batch.id, batch);
    batch.uploads.forEach(({ id }, index) => this.#places.set(id, { batch, index }));
    this.#onChange();
  }

  #forgetIfSpent(batch: Batch): void {
    if (!batch.dismissed || batch.uploads.some(({ abandoned }) => abandoned)) return;
    this.batches.delete(batch.id);
    for (const { id } of batch.uploads) this.#places.delete(id);
    this.#journal?.remove(batch.id);
  }
}
