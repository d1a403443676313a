import type { SourceFacts, SourceFile } from './source';
import { UploadError, needsSource } from '../failures';
import { isUnfinished, type Upload } from '../queue/upload';

/** How a device gets back to the files that it was given. */
export interface SourceAccess {
  /** Throws an `UploadError` that says why, if the file cannot be found again. */
  reopen(facts: SourceFacts): Promise<SourceFile>;
  /** The file is no longer needed, so a copy that a picker made can go. */
  release(facts: SourceFacts): void;
}

/** A browser reaches a file only through the handle that it was given. */
export const HANDLES_ONLY: SourceAccess = {
  reopen: () => Promise.reject(new UploadError('lost')),
  release: () => undefined,
};

/** The files that the queue can read without reopening them. */
export class HeldSources {
  readonly #access: SourceAccess;
  readonly #held = new Map<string, SourceFile>();

  constructor(access: SourceAccess) {
    this.#access = access;
  }

  hold(uploadId: string, source: SourceFile): void {
    this.#held.set(uploadId, source);
  }

  /** Known before the file's turn comes: one with no address is lost along with its handle. */
  lacks(upload: Upload): boolean {
    const isLost = isUnfinished(upload) && !upload.source.uri && !this.#held.has(upload.id);
    return isLost || needsSource(upload.cause);
  }

  async open({ id, source }: Upload): Promise<SourceFile> {
    return this.#held.get(id) ?? this.#access.reopen(source);
  }

  follow(upload: Upload): void {
    if (!isUnfinished(upload)) this.#access.release(upload.source);
    if (!isUnfinished(upload) || needsSource(upload.cause)) this.#held.delete(upload.id);
  }
}
