import type { SharedFolder } from '@glassine/core/visitors/sharedItems';
import { folder as folderIcon } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useCallback, useRef } from 'preact/hooks';
import { pagesOf } from '../items/useCollection';
import { Icon } from '../kit/Icon';
import { toneStyle } from '../kit/tone';
import { useAsync } from '../kit/useAsync';
import { useInView } from '../kit/useInView';
import { useLinkAccess } from '../link/useLink';
import { files as text } from '#words/files';
import { items } from '#words/items';
import { Picture } from '../pictures/Picture';
import { openFolder } from './openFolder';

/** How far into a folder to look for a picture to stand for it. */
const GLANCE = { offset: 0, limit: 8 };

function FirstPicture({ folderId }: { folderId: string }): JSX.Element | null {
  const link = useLinkAccess();
  const { value: inside } = useAsync(
    useCallback((signal) => pagesOf(link, folderId, signal)(GLANCE), [link, folderId]),
  );
  const first = inside?.items.find((item) => item.kind === 'file' && item.pictures.thumbnail);
  return first?.kind === 'file' ? <Picture file={first} /> : null;
}

function FolderCard({ folder: { id, name, itemCount } }: { folder: SharedFolder }): JSX.Element {
  const [ref, inView] = useInView<HTMLButtonElement>();
  const wasSeen = useRef(false);
  wasSeen.current ||= inView;
  return (
    <button ref={ref} type="button" onClick={() => openFolder(id)}>
      <span class="folder-icon icon-tile tinted" style={toneStyle('accent')}>
        <Icon icon={folderIcon} size={22} />
        {wasSeen.current && itemCount > 0 && <FirstPicture folderId={id} />}
      </span>
      <bdi class="wrapping">{name}</bdi>
      <span class="detail">{items.items(itemCount)}</span>
    </button>
  );
}

export function FolderCards({ folders }: { folders: SharedFolder[] }): JSX.Element | null {
  if (folders.length === 0) return null;
  return (
    <nav class="folder-cards" aria-label={text.folders}>
      {folders.map((folder) => (
        <FolderCard key={folder.id} folder={folder} />
      ))}
    </nav>
  );
}
