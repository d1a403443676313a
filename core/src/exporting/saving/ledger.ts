import type { Vault } from '../../accounts/vault';
import { safeName } from '../../downloads/safeNames';
import { remembered } from '../../lists';
import { createNamer, type ItemKind } from '../../rules/names';
import { splitName } from '../../rules/splitName';

export interface Place {
  /** The same from one run to the next. */
  id: string;
  /** Null for the export's own folder. */
  parentId: string | null;
  /** As the studio has it. */
  name: string;
}

type Saved = [id: string, path: string, size: number];

/** Chromium also refuses invisible marks, as in some emoji, and a tilde at either end. */
const REFUSED = /[\p{Cf}\p{Cs}]|^~|~$/gu;

/** A leading dot would hide the file. */
export const diskName = (name: string, kind: ItemKind): string =>
  safeName(name, kind).replace(REFUSED, '_').replace(/^\./, '_');

/** A Mac takes "Straße" and "STRASSE" for one name. */
const folded = (path: string): string => path.toLowerCase().toUpperCase().normalize('NFC');

const plain = (text: string): string => text.replace(/[^\w-]+/g, '_').slice(0, 40);

/** Gives each entry a path of its own, and remembers from run to run which have been saved there. */
export class Ledger {
  readonly #saved = new Map<string, Saved>();
  readonly #placed = new Map<string, string>();
  readonly #taken = new Set<string>();
  readonly #namers = new Map<string, ReturnType<typeof createNamer>>();
  readonly #write: (saved: Saved[]) => Promise<void>;
  #unwritten: Saved[] = [];

  constructor(earlier: Saved[], write: (saved: Saved[]) => Promise<void>) {
    this.#write = write;
    for (const saved of earlier) {
      const [id, path] = saved;
      this.#saved.set(id, saved);
      this.#placed.set(id, path);
      this.#taken.add(folded(path));
    }
  }

  /** Undefined for what has not been saved. */
  pathOf = (id: string): string | undefined => this.#saved.get(id)?.[1];

  sizeOf = (id: string): number | undefined => this.#saved.get(id)?.[2];

  /** What was saved stays where it is, even if it has since been renamed or moved. */
  place({ id, parentId, name }: Place, kind: ItemKind): string {
    return remembered(this.#placed, id, () => this.#take(parentId, diskName(name, kind), kind));
  }

  /** Its own path, then ever plainer ones, for a disk that refuses a letter, an ending or a length. */
  *placesToTry(place: Place, kind: ItemKind): Generator<string> {
    const { parentId, name } = place;
    const [stem, extension] = splitName(name, kind);
    const plainName = plain(stem) + (extension && `.${plain(extension.slice(1))}`);
    yield this.place(place, kind);
    yield this.#take(parentId, `_${plainName}`, kind);
    yield this.#take(parentId, `_${plain(stem)}${plain(extension)}`, kind);
    yield this.#take(null, `_${plainName}`, kind);
  }

  record(id: string, path: string, size = 0): void {
    const saved: Saved = [id, path, size];
    this.#saved.set(id, saved);
    this.#placed.set(id, path);
    this.#unwritten.push(saved);
  }

  forget(id: string): void {
    this.#saved.delete(id);
  }

  /** Call it once all that has been recorded is safely on the disk. */
  async commit(): Promise<void> {
    const saved = this.#unwritten;
    this.#unwritten = [];
    await this.#write(saved);
  }

  #take(parentId: string | null, name: string, kind: ItemKind): string {
    const folder = parentId === null ? '' : `${this.#placed.get(parentId)}/`;
    const nextName = remembered(this.#namers, folder, () => createNamer([]));
    let path;
    do path = folder + nextName(name, kind);
    while (this.#taken.has(folded(path)));
    this.#taken.add(folded(path));
    return path;
  }
}

/** Each commit adds a page under `prefix`, so a long export never writes its whole list again. */
export async function openLedger(vault: Vault, prefix: string): Promise<Ledger> {
  const keys = (await vault.keys(prefix)).sort();
  const pages = await Promise.all(keys.map((key) => vault.getJson<Saved[]>(key)));
  let count = keys.length;
  return new Ledger(
    pages.flatMap((page) => page ?? []),
    (saved) => vault.setJson(prefix + String(count++).padStart(8, '0'), saved),
  );
}
