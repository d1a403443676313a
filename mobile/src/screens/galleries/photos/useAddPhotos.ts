import { addItems } from '@glassine/core/galleries/addItems';
import { fileIdsOf, type Arrangement } from '@glassine/core/galleries/arrangement';
import type { Item } from '@glassine/core/library/item';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/feedback/toast';
import { useAttempt } from '../../../state/useAttempt';
import type { Photos } from './usePhotos';

/** Adds files and folders, and offers whatever was passed over for having been taken out before. */
export function useAddPhotos({
  editor,
  stopSelecting,
}: Photos): (items: readonly Item[], filteredOut?: string[]) => void {
  const { t } = useTranslation('galleries', { keyPrefix: 'photos' });
  const attempt = useAttempt();

  async function add(
    items: readonly Item[],
    filteredOut: string[],
    addsBack = false,
  ): Promise<void> {
    stopSelecting();
    const skippedIn = ({ leftOutIds }: Arrangement): string[] =>
      filteredOut.concat(addsBack ? [] : leftOutIds);
    const before = await editor.rearrange((now, library) =>
      addItems(now, library, items, skippedIn(now)),
    );
    const sizeWithout = (ids: readonly string[]): number =>
      fileIdsOf(addItems(before, editor.open.library, items, ids)).length;
    const size = sizeWithout(skippedIn(before));
    const [added, leftOut] = [size - fileIdsOf(before).length, sizeWithout(filteredOut) - size];
    const message = added > 0 ? t('added', { count: added }) : t('nothingNew');
    if (leftOut === 0) return toast.success(message);
    toast.info(message, {
      description: t('leftOut', { count: leftOut }),
      action: {
        label: t('addAnyway'),
        onPress: () => attempt(() => add(items, filteredOut, true)),
      },
    });
  }

  return (items, filteredOut = []) => attempt(() => add(items, filteredOut));
}
