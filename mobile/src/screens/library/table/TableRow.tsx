import { awaitsOriginal, type Item } from '@glassine/core/library/item';
import { takenAt } from '@glassine/core/library/timeline';
import { typeLabel } from '@glassine/core/previews/kinds';
import { formatBytes } from '@glassine/core/rules/sizes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../components/rows/Row';
import { Text } from '../../../components/Text';
import { formatDate, formatDateTime, joinFacts } from '../../../locales/format';
import { useSummary } from '../../../state/library/useLibrary';
import { describeContents } from '../describeContents';
import { ItemPicture } from '../ItemPicture';
import { COLUMNS, columnStyles } from './columns';

export function TableRow({ item, opensViewer }: { item: Item; opensViewer?: boolean }): ReactNode {
  const { t } = useTranslation(['library', 'requests', 'uploads']);
  const summary = useSummary(item);
  const { width, height } = item.record;
  const capturedAt = takenAt(item.record);
  const sizeBytes = item.kind === 'file' ? item.sizeBytes : summary?.sizeBytes || undefined;
  const values = {
    captured: capturedAt !== undefined && formatDateTime(capturedAt),
    added: formatDate(item.createdAt),
    size: sizeBytes !== undefined && formatBytes(sizeBytes),
  };
  const subtitle =
    item.kind === 'file'
      ? joinFacts(typeLabel(item.name), Boolean(width && height) && `${width} × ${height}`)
      : joinFacts(t('folder'), summary && describeContents(summary));

  const cells = COLUMNS.map((column) => (
    <Text key={column} variant="detail" color="muted" style={columnStyles[column]}>
      {values[column]}
    </Text>
  ));
  return (
    <Row
      title={item.name}
      subtitle={joinFacts(
        subtitle,
        item.isHeld && t('requests:held.mark'),
        awaitsOriginal(item) && t('uploads:awaited.mark'),
      )}
      leading={<ItemPicture item={item} opensViewer={opensViewer} />}
      trailing={
        <>
          {cells}
          <View style={columnStyles.end} />
        </>
      }
    />
  );
}
