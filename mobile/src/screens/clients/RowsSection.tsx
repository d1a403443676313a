import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Section } from '../../components/content/Section';
import { SettingRow } from '../../components/rows/SettingRow';

const SHOWN_AT_FIRST = 6;
const SHOWN_AT_A_TIME = 30;

interface Props<Row> {
  title: string;
  rows: readonly Row[];
  children(row: Row): ReactNode;
}

/** The first few rows of a list that may be long, under a heading. Nothing if there are none. */
export function RowsSection<Row>({ title, rows, children }: Props<Row>): ReactNode {
  const { t } = useTranslation();
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <Group>
        {rows.slice(0, most).map((row) => children(row))}
        {rows.length > most && (
          <SettingRow
            label={t('showMore')}
            trailing={null}
            onPress={() => setMost(most + SHOWN_AT_A_TIME)}
          />
        )}
      </Group>
    </Section>
  );
}
