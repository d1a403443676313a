import { joinFacts } from '../../joinFacts';
import { isFile, isFolder, type Item } from '../../library/item';
import type { FolderSummary } from '../../library/library';
import { formatBytes } from '../../rules/sizes';
import { pagePlace } from '../places';
import { fileEntry, type Entry } from '../run';
import type { Ledger } from '../saving/ledger';
import { counted, type Scope } from '../scope';
import { html, type Markup } from './html';
import { addressesFrom, picture, tile, titled, wholePage, type Addresses } from './parts';

const sizeInWords = ({ files, sizeBytes }: FolderSummary): string =>
  files === 0 ? 'Empty' : joinFacts(counted(files, 'file'), formatBytes(sizeBytes));

/** Without a folder, the card of the whole Library. */
export function folderCard(to: Addresses, { tree, open }: Scope, folder?: Item): Markup {
  const summary = tree.summary(folder?.id ?? null);
  return html`<a href="${to.page(folder?.id ?? open.workspace.id)}">
    ${picture(to, summary.covers[0]?.id, 'Folder')}
    ${titled(folder?.name ?? 'All files', sizeInWords(summary))}
  </a>`;
}

function folderPage(to: Addresses, scope: Scope, folderId: string | null): string {
  const { tree, open } = scope;
  const above = [open.workspace, ...tree.path(folderId)];
  const name = above.pop()?.name ?? '';
  const items = tree.children(folderId);
  return wholePage(
    to,
    name,
    html`<nav class="links">
        <a href="${to.home}">Home</a>
        ${above.map((one) => html`<span>›</span><a href="${to.page(one.id)}">${one.name}</a>`)}
      </nav>
      <header>
        <h1><bdi>${name}</bdi></h1>
        <p>${sizeInWords(tree.summary(folderId))}</p>
      </header>
      <div class="cards small">
        ${items.filter(isFolder).map((one) => folderCard(to, scope, one))}
      </div>
      <div class="tiles">${items.filter(isFile).map((file) => tile(to, file))}</div>`,
  );
}

export function* folderPages(ledger: Ledger, scope: Scope): Generator<Entry> {
  const to = addressesFrom(ledger, '../');
  yield fileEntry(pagePlace(scope.open.workspace.id), folderPage(to, scope, null));
  for (const { id } of scope.items.filter(isFolder))
    yield fileEntry(pagePlace(id), folderPage(to, scope, id));
}
