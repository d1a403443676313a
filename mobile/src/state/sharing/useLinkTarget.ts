import { coverOf } from '@glassine/core/galleries/cover';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { Item } from '@glassine/core/library/item';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '../library/useLibrary';
import { useRow } from '../workspaces/useRows';
import type { SentLink } from './useLinks';

export interface LinkTarget {
  title: string;
  /** What stands for the target in a list. */
  item: Item | undefined;
  gallery?: Gallery;
}

type Targeted = Pick<SentLink, 'workspaceId' | 'targetType' | 'firstTargetId' | 'targetCount'> &
  Partial<Pick<SentLink, 'deletedName'>>;

export function useLinkTarget({
  workspaceId,
  targetType,
  firstTargetId,
  targetCount,
  deletedName,
}: Targeted): LinkTarget {
  const { t } = useTranslation('sharing');
  const library = useLibrary(workspaceId);
  const gallery = useRow('galleries', firstTargetId);
  if (targetType === 'gallery') {
    return {
      title: gallery?.title ?? t('target.gallery'),
      item: gallery && coverOf(gallery, library),
      gallery,
    };
  }

  const item = library.get(firstTargetId);
  const name = item?.name ?? deletedName;
  if (targetCount === 1) {
    return { title: name ?? t(`target.${library.isComplete ? 'gone' : targetType}`), item };
  }
  const title = name
    ? t('target.andMore', { name, count: targetCount - 1 })
    : t('target.items', { count: targetCount });
  return { title, item };
}
