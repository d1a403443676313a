import type { Layout } from '@glassine/core/rules/galleryThemes';
import { formatBytes } from '#words/format';
import { signal } from '@preact/signals';
import { folderOpenOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { DownloadAllButton } from '../downloads/DownloadAllButton';
import { FileDownloadButton } from '../downloads/FileDownloadButton';
import { FileBrowser } from '../items/FileBrowser';
import type { FileActions } from '../items/Tile';
import { CollectionProvider, useCollection } from '../items/useCollection';
import { Button } from '../kit/Button';
import { FailurePage } from '../kit/FailurePage';
import { LoadingPage, Message } from '../kit/MessagePage';
import { Page } from '../kit/Page';
import { place } from '../link/place';
import { useLink } from '../link/useLink';
import { files as text } from '#words/files';
import { items } from '#words/items';
import { joinFacts } from '@glassine/core/joinFacts';
import { FilesHeader } from './FilesHeader';
import { FolderCards } from './FolderCards';
import { FolderPath } from './FolderPath';
import { LayoutSwitch } from './LayoutSwitch';
import { openFolder, useScrollOfFolder } from './openFolder';
import { useFolder } from './useFolder';

const chosenLayout = signal<Layout | null>(null);

const RowActions: FileActions = ({ file, variant }) =>
  variant === 'inline' ? <FileDownloadButton file={file} /> : null;

function Folder({ folderId }: { folderId: string | undefined }): JSX.Element {
  const link = useLink();
  const { listing, files, folders } = useCollection();
  const { path, total, totalBytes } = listing.value;
  useScrollOfFolder(folderId);

  const below = link.targetType === 'folder' ? path.slice(1) : path;
  const topName = (link.targetType === 'folder' && path[0]?.name) || text.sharedFiles;
  const trail = [{ name: topName }, ...below];
  const name = below.at(-1)?.name ?? topName;
  const [suited] = useState<Layout>(() => {
    const pictured = files.value.filter((file) => file.pictures.thumbnail);
    return pictured.length * 2 >= files.value.length ? 'grid' : 'list';
  });
  const layout = chosenLayout.value ?? suited;
  const size = folders.value.length === 0 && totalBytes && formatBytes(totalBytes);

  return (
    <Page title={name} width="bleed">
      <div class={`folder layout-${layout}`}>
        <FilesHeader title={name} facts={joinFacts(items.items(total), size)}>
          {below.length > 0 && <FolderPath trail={trail.slice(0, -1)} />}
        </FilesHeader>
        <FileBrowser
          layout={layout}
          Actions={RowActions}
          start={
            files.value.length > 0 && (
              <LayoutSwitch layout={layout} onChange={(next) => (chosenLayout.value = next)} />
            )
          }
          end={<DownloadAllButton name={name} prominent />}
          empty={total === 0 && <Message icon={folderOpenOutline} {...text.empty} />}
        >
          <FolderCards folders={folders.value} />
        </FileBrowser>
      </div>
    </Page>
  );
}

/** A shared folder, or a mix of files and folders. */
export function FolderPage(): JSX.Element {
  const { folderId } = place.value;
  const { collection, error, retry } = useFolder(folderId);
  if (collection) {
    return (
      <CollectionProvider key={folderId} value={collection}>
        <Folder folderId={folderId} />
      </CollectionProvider>
    );
  }
  if (!error) return <LoadingPage />;
  return (
    <FailurePage title={text.failed} error={error} retry={retry}>
      {folderId && (
        <Button variant="plain" onClick={() => openFolder(undefined)}>
          {text.backToTop}
        </Button>
      )}
    </FailurePage>
  );
}
