import { remembered } from '../../lists';
import type { SourceFacts, SourceFile } from './source';
import { UploadError, needsSource } from '../failures';
import { isUnfinished, type Upload } from '../queue/upload';

/** How a device gets back to the files that it was given. */
export interface SourceAccess {
  /** Throws an `UploadError` that says why, if the file cannot be found again. */
  reopen(facts: SourceFacts): Promise<SourceFile>;
  /** An upload needs the file, so the way back to it is worth saving. It may be said many times. */
  retain?(source: SourceFacts): void;
  /** The file is no longer needed, so a copy that a picker made can go. */
  release(facts: SourceFacts): void;
}

/** For a page that reaches a file only through the object that it was given. */
export const HANDLES_ONLY: SourceAccess = {
  reopen: () => Promise.reject(new UploadError('lost')),
  release: () => undefined,
};

export interface HeldSource {
  source: SourceFile;
  /** A person said that it takes the place of the upload's file, even if it differs. */
  isReplacement?: boolean;
  /** The upload's hashed parts are known to be this source's, so a retry need not read them again. */
  isChecked?: boolean;
}

/** The files that the queue can read without reopening them. */
export class HeldSources {
  readonly #access: SourceAccess;
  readonly #held = new Map<string, HeldSource>();

  constructor(access: SourceAccess) {
    this.#access = access;
  }

  hold({ id, source }: Upload, held: HeldSource): void {
    const earlier = this.#held.get(id)?.source ?? source;
    if (earlier.uri !== held.source.uri) this.#access.release(earlier);
    this.#access.retain?.(held.source);
    this.#held.set(id, held);
  }

  /** Known before the file's turn comes: one with no address is lost along with its handle. */
  lacks(upload: Upload): boolean {
    const isLost = isUnfinished(upload) && !upload.source.uri && !this.#held.has(upload.id);
    return isLost || needsSource(upload.cause);
  }

  async open({ id, source: facts }: Upload): Promise<HeldSource> {
    const held = this.#held.get(id) ?? { source: await this.#access.reopen(facts) };
    return remembered(this.#held, id, () => held);
  }

  /** Lets go of the picked files that no upload has taken. */
  releaseUnheld(picked: readonly SourceFile[]): void {
    const held = new Set([...this.#held.values()].map(({ source }) => source));
    for (const source of picked) if (!held.has(source)) this.#access.release(source);
  }

  follow(upload: Upload): void {
    const source = this.#held.get(upload.id)?.source ?? upload.source;
    if (isUnfinished(upload)) this.#access.retain?.(source);
    else this.#access.release(source);
    if (!isUnfinished(upload) || needsSource(upload.cause)) this.#held.delete(upload.id);
  }
}
