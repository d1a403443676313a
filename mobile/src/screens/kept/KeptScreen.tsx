import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Page } from '../../components/screen/Page';
import { Text } from '../../components/Text';
import { useOpenTab } from '../../navigation/useAppNavigation';
import { useKeptShoots } from '../../state/kept/useKept';
import { KeptRow } from './KeptRow';

export function KeptScreen(): ReactNode {
  const { t } = useTranslation('kept');
  const openTab = useOpenTab();
  const shoots = useKeptShoots();
  return (
    <Page title={t('title')}>
      {shoots?.length === 0 ? (
        <EmptyState
          icon="arrow-down-circle-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => openTab('Library') }}
        />
      ) : (
        <>
          <Group>
            {shoots?.map((shoot) => (
              <KeptRow key={shoot.id} shoot={shoot} title={shoot.name} />
            ))}
          </Group>
          <Text variant="detail" color="faint">
            {t('footer')}
          </Text>
        </>
      )}
    </Page>
  );
}
