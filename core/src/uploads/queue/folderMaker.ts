import { remembered } from '../../lists';
import type { Ledger } from './batches';
import type { Target } from '../sending/target';
import { awaitsFolder } from './upload';

/**
 * Makes a batch's folders when the first file that needs one has its turn, so that a tree can be
 * queued offline. They are made together: one that is renamed or moved later still gets its files.
 */
export class FolderMaker {
  readonly #ledger: Ledger;
  readonly #underWay = new Map<string, Promise<void>>();

  constructor(ledger: Ledger) {
    this.#ledger = ledger;
  }

  async makeFor(uploadId: string, { makeFolders }: Target): Promise<void> {
    const upload = this.#ledger.get(uploadId);
    if (!makeFolders || !upload || !awaitsFolder(upload)) return;
    const { batchId, folderId: topId } = upload;
    const key = `${batchId}/${topId}`;

    const makeAll = async (): Promise<void> => {
      const alike = (this.#ledger.batches.get(batchId)?.uploads ?? []).filter(
        (other) => other.folderId === topId && awaitsFolder(other),
      );
      const paths = alike.map(({ newFolders = [] }) => newFolders);
      const folderIds = await makeFolders(topId, paths);
      alike.forEach(({ id }, index) =>
        this.#ledger.apply(id, { type: 'place', folderId: folderIds[index] ?? topId }),
      );
    };
    await remembered(this.#underWay, key, () =>
      makeAll().finally(() => this.#underWay.delete(key)),
    );
  }
}
