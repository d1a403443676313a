import type { Account } from '../../accounts/account';
import type { Vault } from '../../accounts/vault';
import { tryEach, type Task } from '../../background/scheduler';
import { stopAll, watchWorkspaces, type TaskDevice } from '../../background/tasks';
import type { Bytes } from '../../bytes';
import { SECOND, type Clock } from '../../clock';
import { ignoreFailure } from '../../pacing';
import { readDocument } from '../documents';
import type { StoredDocument } from '../formats/document';
import type { ReleaseStore } from './releaseStore';
import { openCopyIds } from './run';
import { uploadRelease, workspaceFor } from './uploadRelease';

const TEMPLATE_PDFS = 'templatePdfs/';
/** Long enough after launch to take nothing from the first screens. */
const FRAME_DELAY_MS = 30 * SECOND;

async function finishedIds(vault: Vault, releases: ReleaseStore): Promise<string[]> {
  // In this order, since a copy is marked as open before it is saved.
  const ids = await releases.ids();
  const open = await openCopyIds(vault);
  return ids.filter((id) => !open.includes(id));
}

export const uploadReleases = (
  { account, vault, hub }: TaskDevice,
  releases: ReleaseStore,
): Task<'uploadReleases'> => ({
  name: 'uploadReleases',
  watch(ask) {
    ask();
    return stopAll([releases.subscribe(() => ask()), hub.onEvent('connected', () => ask())]);
  },
  run: async () =>
    tryEach(await finishedIds(vault, releases), (id) =>
      releases.upload(id, async (release) => {
        const workspace = await workspaceFor(hub, release);
        await uploadRelease(account, workspace, release);
        // So that it is in the list of requests before it leaves the count on Home.
        await hub.rows(workspace.id)?.sync().catch(ignoreFailure);
      }),
    ),
});

/** Holds each template's PDF in the vault, for as long as the person may use that template. */
export const keepTemplates = ({ account, vault, hub }: TaskDevice): Task<'keepTemplates'> => ({
  name: 'keepTemplates',
  watch: (ask) => watchWorkspaces(hub, ['templates'], ask),
  async run(workspaceId) {
    const prefix = `${TEMPLATE_PDFS}${workspaceId}/`;
    const templates = (await hub.rows(workspaceId)?.fetch('templates')) ?? [];
    const missing = new Map(templates.map(({ document }) => [prefix + document.fileId, document]));
    for (const key of await vault.keys(prefix)) {
      if (!missing.delete(key)) await vault.delete(key);
    }
    await tryEach(missing, async ([key, document]) =>
      vault.set(key, await readDocument(account, document)),
    );
  },
});

/** From the device if it is a template's, and otherwise from the server. */
export async function readKeptDocument(
  account: Account,
  vault: Vault,
  document: StoredDocument,
): Promise<Bytes> {
  const key = (await vault.keys(TEMPLATE_PDFS)).find((each) => each.endsWith(document.fileId));
  return (key && (await vault.get(key).catch(ignoreFailure))) || readDocument(account, document);
}

/** Has a browser store the page that shows PDFs: at once if there are templates, and else soon. */
export const keepPdfFrame = (
  { hub }: TaskDevice,
  clock: Clock,
  fill: () => Promise<void>,
): Task<'keepPdfFrame'> => ({
  name: 'keepPdfFrame',
  run: fill,
  watch: (ask) =>
    stopAll([
      clock.after(FRAME_DELAY_MS, () => ask()),
      hub.onEvent('templates', () => hub.list('templates').rows.length > 0 && ask()),
    ]),
});
