import { awaitsOriginal, type Item } from '@glassine/core/library/item';
import { formatBytes } from '@glassine/core/rules/sizes';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/rows/Row';
import { formatDate, joinFacts } from '../../locales/format';
import { useIsWhollyKept } from '../../state/kept/useKept';
import { useSummary } from '../../state/library/useLibrary';
import { describeContents } from './describeContents';
import { ItemPicture } from './ItemPicture';

type Props = Partial<ComponentProps<typeof Row>> & { item: Item; opensViewer?: boolean };

export function ItemLine({ item, opensViewer, ...row }: Props): ReactNode {
  const { t } = useTranslation(['library', 'requests', 'uploads', 'kept']);
  const summary = useSummary(item);
  const isKept = useIsWhollyKept(item.id);
  const facts =
    item.kind === 'file'
      ? [formatBytes(item.sizeBytes), formatDate(item.createdAt)]
      : [
          t('folder'),
          summary && describeContents(summary),
          summary && summary.files > 0 && formatBytes(summary.sizeBytes),
        ];
  return (
    <Row
      title={item.name}
      subtitle={joinFacts(
        ...facts,
        item.isHeld && t('requests:held.mark'),
        awaitsOriginal(item) && t('uploads:awaited.mark'),
        isKept && t('kept:title'),
      )}
      leading={<ItemPicture item={item} opensViewer={opensViewer} />}
      {...row}
    />
  );
}
