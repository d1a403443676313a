import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../content/Card';
import { toast } from '../feedback/toast';
import { SettingRow } from './SettingRow';

const SHOWN_AT_FIRST = 5;

interface Props<Row> {
  list: { rows: Row[]; loadMore: (() => Promise<unknown>) | undefined };
  renderRow(row: Row): ReactNode;
}

/** A card with the first few rows of a long list, which grows a page at a time. */
export function PagedGroup<Row>({ list: { rows, loadMore }, renderRow }: Props<Row>): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const showMore =
    rows.length > shown
      ? () => setShown(Infinity)
      : loadMore && (() => void loadMore().catch(toast.error));
  return (
    <Group>
      {rows.slice(0, shown).map(renderRow)}
      {showMore && <SettingRow label={t('showMore')} trailing={null} onPress={showMore} />}
    </Group>
  );
}
