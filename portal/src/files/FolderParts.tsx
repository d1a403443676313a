import type { Layout } from '@glassine/core/galleries/themes';
import type { SharedFolder } from '@glassine/core/visitors/sharedItems';
import {
  albumsOutline,
  chevronForwardOutline,
  folder,
  gridOutline,
  listOutline,
} from 'ionicons/icons';
import type { JSX } from 'preact';
import { Icon } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { toneStyle } from '../kit/tone';
import { files as text } from '../locales/en/files';
import { items } from '../locales/en/items';
import { openFolder } from './openFolder';

const LAYOUT_ICONS: [Layout, string][] = [
  ['grid', gridOutline],
  ['cards', albumsOutline],
  ['list', listOutline],
];

export function FolderPath({ trail }: { trail: { id?: string; name: string }[] }): JSX.Element {
  return (
    <nav class="folder-path" aria-label={text.path}>
      {trail.map(({ id, name }) => (
        <button key={id} type="button" onClick={() => openFolder(id)}>
          <bdi class="ellipsis">{name}</bdi>
          <Icon icon={chevronForwardOutline} size={14} />
        </button>
      ))}
    </nav>
  );
}

export function FolderCards({ folders }: { folders: SharedFolder[] }): JSX.Element | null {
  if (folders.length === 0) return null;
  return (
    <nav class="folder-cards" aria-label={text.folders}>
      {folders.map(({ id, name, itemCount }) => (
        <button key={id} type="button" onClick={() => openFolder(id)}>
          <span class="folder-icon icon-tile tinted" style={toneStyle('accent')}>
            <Icon icon={folder} size={22} />
          </span>
          <bdi class="ellipsis">{name}</bdi>
          <span class="detail">{items.items(itemCount)}</span>
        </button>
      ))}
    </nav>
  );
}

export function LayoutSwitch(props: {
  layout: Layout;
  onChange: (layout: Layout) => void;
}): JSX.Element {
  return (
    <div class="layout-switch" role="group" aria-label={text.layout}>
      {LAYOUT_ICONS.map(([layout, icon]) => (
        <IconButton
          key={layout}
          icon={icon}
          label={text.layouts[layout]}
          aria-pressed={layout === props.layout}
          onClick={() => props.onChange(layout)}
        />
      ))}
    </div>
  );
}
