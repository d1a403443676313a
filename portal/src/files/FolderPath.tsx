import { chevronForwardOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { Icon } from '../kit/Icon';
import { files as text } from '#words/files';
import { openFolder } from './openFolder';

export function FolderPath({ trail }: { trail: { id?: string; name: string }[] }): JSX.Element {
  return (
    <nav class="folder-path" aria-label={text.path}>
      {trail.map(({ id, name }) => (
        <button key={id} type="button" onClick={() => openFolder(id)}>
          <bdi class="two-lines">{name}</bdi>
          <Icon icon={chevronForwardOutline} size={14} />
        </button>
      ))}
    </nav>
  );
}
