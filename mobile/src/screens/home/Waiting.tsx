import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Section } from '../../components/content/Section';
import { SettingRow } from '../../components/rows/SettingRow';
import { useOpenTab } from '../../navigation/useAppNavigation';

const MOST_OF_A_KIND = 3;

type Kind = 'signatures' | 'requests';

/** The newest of each kind, so that a busy studio's photos stay within reach. */
export function Waiting(rows: Record<Kind, ReactElement[]>): ReactNode {
  const { t } = useTranslation('home');
  const openTab = useOpenTab();

  function newest(segment: Kind): ReactNode {
    const more = rows[segment].length - MOST_OF_A_KIND;
    if (more <= 1) return rows[segment];
    return (
      <>
        {rows[segment].slice(0, MOST_OF_A_KIND)}
        <SettingRow
          label={t(`more.${segment}`, { more })}
          onPress={() => openTab('Clients', { segment })}
        />
      </>
    );
  }

  return (
    <Section title={t('waiting')}>
      <Group>
        {newest('signatures')}
        {newest('requests')}
      </Group>
    </Section>
  );
}
