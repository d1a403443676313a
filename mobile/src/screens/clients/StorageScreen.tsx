import { clientUses, largestFirst, shootUses, totalBytes } from '@glassine/core/clients/storageUse';
import { isFile } from '@glassine/core/library/item';
import { formatBytes } from '@glassine/core/rules/sizes';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Group } from '../../components/content/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { Row } from '../../components/rows/Row';
import { SettingRow } from '../../components/rows/SettingRow';
import { Page } from '../../components/screen/Page';
import { Text } from '../../components/Text';
import { joinFacts } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useClientIndex } from '../../state/clients/useClientIndex';
import { useLibraries } from '../../state/library/useLibrary';
import { useOwnWorkspaces } from '../../state/team/useTeam';
import { useRows } from '../../state/workspaces/useRows';
import { useOtherWorkspaceName, useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { makeStyles, radius, space } from '../../theme';
import { Avatar } from '../accounts/Avatar';
import { ItemPicture } from '../library/ItemPicture';
import { useShowInLibrary } from '../library/useShowInLibrary';
import { StorageMeter } from '../plan/StorageMeter';
import { RowsSection } from './RowsSection';

interface UseProps extends ComponentProps<typeof Row> {
  workspaceId: string;
  sizeBytes: number;
  largest: { sizeBytes: number } | undefined;
}

function UseRow({ workspaceId, sizeBytes, largest, subtitle, ...row }: UseProps): ReactNode {
  const styles = useStyles();
  const percent = (100 * sizeBytes) / (largest?.sizeBytes ?? sizeBytes);
  return (
    <Row
      {...row}
      subtitle={joinFacts(subtitle, useOtherWorkspaceName(workspaceId))}
      trailing={
        <Text color="muted" align="right" style={styles.size}>
          {formatBytes(sizeBytes)}
        </Text>
      }
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </Row>
  );
}

/** Which clients and shoots fill the workspaces that this account pays for. */
function Uses(): ReactNode {
  const { t } = useTranslation(['clients', 'common']);
  const navigation = useAppNavigation();
  const showInLibrary = useShowInLibrary();
  const hub = useWorkspaceHub();
  const index = useClientIndex();
  const everyone = useRows('clients').data ?? [];
  const ownIds = useOwnWorkspaces().map(({ id }) => id);
  const libraries = useLibraries(ownIds);

  const loading = libraries.find(({ isComplete }) => !isComplete);
  const refetch = (): unknown => Promise.all(ownIds.map(async (id) => hub.open(id)?.sync()));
  if (loading) return <Pending query={{ error: loading.error, refetch }} />;

  const shoots = largestFirst(libraries.flatMap((library) => shootUses(library, everyone, index)));
  const clients = largestFirst(clientUses(shoots));
  const loose = totalBytes(libraries.flatMap((library) => library.children(null).filter(isFile)));
  const deleted = totalBytes(libraries.flatMap((library) => library.deleted()));
  if (shoots.length + loose + deleted === 0) {
    const words = { title: t('storage.emptyTitle'), message: t('storage.emptyMessage') };
    return <EmptyState icon="pie-chart-outline" {...words} />;
  }
  return (
    <>
      <RowsSection title={t('storage.clients')} rows={clients}>
        {({ client, shoots: count, sizeBytes }) => (
          <UseRow
            key={client.id}
            {...{ sizeBytes, largest: clients[0], workspaceId: client.workspaceId }}
            leading={<Avatar name={client.name} />}
            title={client.name}
            subtitle={joinFacts(
              t('folders', { count }),
              client.archivedAt && t('list.states.archived'),
            )}
            onPress={() => navigation.navigate('Client', { id: client.id })}
          />
        )}
      </RowsSection>
      <RowsSection title={t('storage.shoots')} rows={shoots}>
        {({ folder, client, sizeBytes }) => (
          <UseRow
            key={folder.id}
            {...{ sizeBytes, largest: shoots[0], workspaceId: folder.workspaceId }}
            leading={<ItemPicture item={folder} />}
            title={folder.name}
            subtitle={client?.name}
            onPress={() => showInLibrary(folder)}
          />
        )}
      </RowsSection>
      <Group>
        {loose > 0 && (
          <SettingRow
            icon="document-outline"
            label={t('storage.loose')}
            value={formatBytes(loose)}
          />
        )}
        {deleted > 0 && (
          <SettingRow
            icon="trash-outline"
            label={t('common:places.trash')}
            value={formatBytes(deleted)}
            onPress={() => navigation.navigate('Trash')}
          />
        )}
      </Group>
    </>
  );
}

export function StorageScreen(): ReactNode {
  const { t } = useTranslation('clients');
  return (
    <Page title={t('storage.title')}>
      <Card>
        <StorageMeter />
      </Card>
      <Uses />
    </Page>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  size: { minWidth: 64 },
  bar: {
    minWidth: space.xs,
    height: space.xs,
    marginTop: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
