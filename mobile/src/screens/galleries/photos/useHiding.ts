import { photoIdOf, type Arrangement } from '@glassine/core/galleries/arrangement';
import type { Item } from '@glassine/core/library/item';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/feedback/toast';
import { useHidden, type Hidden } from '../../../state/galleries/useHidden';
import { useAttempt } from '../../../state/useAttempt';
import type { ViewerAction } from '../../../state/viewer/useViewer';
import { countAndName } from '../../library/shortened';

/** A photo or a section. */
interface Hideable {
  id: string;
  name: string;
}

export interface Hiding {
  by: Hidden['by'];
  /** The files that guests do not see, whether hidden singly or with their section. */
  fileIds: ReadonlySet<string>;
  asPhoto(file: Item): Hideable;
  /** Hides them, or shows them again if they are all hidden. */
  toggle(things: readonly Hideable[]): ViewerAction;
}

export function useHiding(
  galleryId: string,
  arrangement: Arrangement | undefined,
  onDone: () => void,
): Hiding {
  const { t } = useTranslation('audiences', { keyPrefix: 'hidden' });
  const attempt = useAttempt();
  const { by, set } = useHidden(galleryId);
  const fileIds = useMemo(
    () =>
      new Set(
        arrangement?.sections.flatMap(({ id = '', fileIds: ids }) =>
          ids.filter((fileId) => by.has(id) || by.has(photoIdOf(arrangement, fileId))),
        ),
      ),
    [arrangement, by],
  );

  function toggle(things: readonly Hideable[]): ViewerAction {
    const ids = things.map(({ id }) => id);
    const hides = !ids.every((id) => by.has(id));
    return {
      label: t(hides ? 'hide' : 'unhide'),
      icon: hides ? 'eye-off-outline' : 'eye-outline',
      onSelect: () =>
        attempt(async () => {
          await set(ids, hides);
          onDone();
          toast.success(t(hides ? 'done' : 'undone', countAndName(things)));
        }),
    };
  }

  const asPhoto = ({ id, name }: Item): Hideable => ({
    id: arrangement ? photoIdOf(arrangement, id) : id,
    name,
  });
  return { by, fileIds, asPhoto, toggle };
}
