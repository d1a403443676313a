import { kindOf, typeLabel, type MediaKind, type Typed } from '@glassine/core/previews/kinds';
import { documentOutline, imageOutline, musicalNotes, playOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { Icon } from '../kit/Icon';

const ICONS: Record<MediaKind, string> = {
  photo: imageOutline,
  raw: imageOutline,
  svg: imageOutline,
  video: playOutline,
  audio: musicalNotes,
  pdf: documentOutline,
  other: documentOutline,
};

export const iconOf = (file: Typed): string => ICONS[kindOf(file)];

/** Stands for a file that has no picture. */
export function TypedTile({ file }: { file: Typed }): JSX.Element {
  return (
    <span class="picture typed-tile" aria-hidden="true">
      <Icon icon={iconOf(file)} size={26} />
      <span class="typed-tile-type">{typeLabel(file.name)}</span>
      <span class="typed-tile-name two-lines">{file.name}</span>
    </span>
  );
}
