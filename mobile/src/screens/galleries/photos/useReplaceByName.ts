import { matchRetouched } from '@glassine/core/galleries/matchRetouched';
import { requireReplaceable } from '@glassine/core/galleries/replacePhotos';
import { isFile } from '@glassine/core/library/item';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/feedback/toast';
import { confirm } from '../../../components/sheet/ask';
import type { Photos } from './usePhotos';

/** Puts these files, and those in these folders, in place of the photos that they are named after. */
export function useReplaceByName({
  editor,
  files,
}: Photos): (itemIds: readonly string[]) => Promise<void> {
  const { t } = useTranslation('galleries', { keyPrefix: 'retouched' });

  return async (itemIds) => {
    const library = await editor.open.sync();
    const offered = itemIds.flatMap((id) => [library.get(id), ...library.descendants(id)]);
    const { pairs, unmatched } = matchRetouched(files, offered.filter(isFile));
    const count = pairs.length;
    if (count === 0) return toast.info(t('none'), { description: t('naming') });
    requireReplaceable(pairs);

    const [first] = unmatched;
    const leftOut = first && t('unmatched', { count: unmatched.length, name: first.name });
    const message = [t('kept'), leftOut].filter(Boolean).join('\n\n');
    if (!(await confirm({ title: t('title', { count }), message, confirmLabel: t('confirm') })))
      return;
    await editor.replace(pairs);
    toast.success(t('done', { count }));
  };
}
