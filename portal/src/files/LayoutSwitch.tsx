import type { Layout } from '@glassine/core/rules/galleryThemes';
import { gridOutline, imageOutline, listOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { IconButton } from '../kit/IconButton';
import { files as text } from '#words/files';

const ICONS: [Layout, string][] = [
  ['grid', gridOutline],
  ['cards', imageOutline],
  ['list', listOutline],
];

export function LayoutSwitch(props: {
  layout: Layout;
  onChange: (layout: Layout) => void;
}): JSX.Element {
  return (
    <div class="layout-switch" role="group" aria-label={text.layout}>
      {ICONS.map(([layout, icon]) => (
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
