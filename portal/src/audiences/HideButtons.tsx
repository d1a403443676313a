import { eyeOff, eyeOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import type { Section } from '../items/arrange';
import type { FileActions } from '../items/Tile';
import { tilePicker } from '../items/tilePicker';
import { classes } from '../kit/classes';
import { IconButton } from '../kit/IconButton';
import { toast } from '../kit/toast';
import { useLink } from '../link/useLink';
import { hiding as text } from '#words/audiences';
import { hiddenPhotoIds } from './hiddenPhotos';
import { hiddenItems, toggleHidden } from './hiding';

/** The buttons stay out of the way of the photos, unless the client has set about hiding. */
const quietness = (isHidden: boolean): string | false =>
  !isHidden && tilePicker.value !== ForPhoto && 'hide-quiet';

export const ForPhoto: FileActions = ({ file: { photoId }, variant }) => {
  const link = useLink();
  const isHidden = hiddenPhotoIds.value.has(photoId);
  const isWithSection = isHidden && !hiddenItems.value.has(photoId);
  return (
    <IconButton
      class={classes(`photo-button photo-button-${variant} hide-button`, quietness(isHidden))}
      icon={isHidden ? eyeOff : eyeOutline}
      label={text.photo}
      title={isHidden ? text.badge : text.photo}
      aria-pressed={isHidden}
      onClick={() => (isWithSection ? toast(text.withSection) : void toggleHidden(link, photoId))}
    />
  );
};

export function ForSection({ section: { id = '', name } }: { section: Section }): JSX.Element {
  const link = useLink();
  const isHidden = hiddenItems.value.has(id);
  return (
    <IconButton
      class={classes('hide-section', quietness(isHidden))}
      icon={isHidden ? eyeOff : eyeOutline}
      label={text.section(name)}
      title={isHidden ? text.badge : text.section(name)}
      aria-pressed={isHidden}
      onClick={() => void toggleHidden(link, id)}
    />
  );
}
