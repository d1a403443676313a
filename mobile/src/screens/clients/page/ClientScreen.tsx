import { isApiError } from '@glassine/core/api/errors';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ButtonFace, pillTarget } from '../../../components/controls/Button';
import { Menu, MenuButton } from '../../../components/controls/Menu';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Pending } from '../../../components/feedback/Pending';
import { Page } from '../../../components/screen/Page';
import { useScreenLayout } from '../../../components/screen/screenLayout';
import { Stack } from '../../../components/Stack';
import type { ScreenProps } from '../../../navigation/types';
import { useClientIndex } from '../../../state/clients/useClientIndex';
import { useAttempt } from '../../../state/useAttempt';
import { useScreenRow } from '../../../state/workspaces/useRows';
import { useWorkspaceHub } from '../../../state/workspaces/useWorkspace';
import { space, useIsWide } from '../../../theme';
import { ClientCover } from '../ClientCover';
import type { ClientsParams } from '../routes';
import { BelongingsSheet, SuggestedSheet } from '../sheets/BelongingsSheet';
import { ClientSheet } from '../sheets/ClientSheet';
import { DeleteClientSheet } from '../sheets/DeleteClientSheet';
import { MergeSheet } from '../sheets/MergeSheet';
import { useClientMenu } from '../useClientMenu';
import { ClientNotices } from './ClientNotices';
import { ClientPeople } from './ClientPeople';
import { ClientTimeline } from './ClientTimeline';
import { ClientWork } from './ClientWork';
import type { ClientSheetName, ShownClient } from './shownClient';
import { useMaking } from './useMaking';

const SIDE_COLUMN = 340;
const TWO_COLUMNS_FROM = 860;

const SHEETS = {
  details: ClientSheet,
  belongings: BelongingsSheet,
  suggested: SuggestedSheet,
  merge: MergeSheet,
  delete: DeleteClientSheet,
};

function Contents(shown: ShownClient): ReactNode {
  const { width, side } = useScreenLayout();
  if (width - 2 * side < TWO_COLUMNS_FROM) {
    return (
      <>
        <ClientPeople {...shown} />
        <ClientWork {...shown} />
        <ClientTimeline {...shown} />
      </>
    );
  }
  return (
    <Stack row gap="xl" style={styles.columns}>
      <Stack grow gap="xl">
        <ClientWork {...shown} />
      </Stack>
      <Stack gap="xl" style={styles.side}>
        <ClientPeople {...shown} />
        <ClientTimeline {...shown} />
      </Stack>
    </Stack>
  );
}

function ClientPage({ open, client }: Pick<ShownClient, 'open' | 'client'>): ReactNode {
  const { t } = useTranslation(['clients', 'common']);
  const isWide = useIsWide();
  const attempt = useAttempt();
  const [sheet, setSheet] = useState<ClientSheetName>();
  const theirs = useClientIndex().belongingsOf(client.id);
  const shown: ShownClient = { open, client, theirs, show: (one) => attempt(() => setSheet(one)) };
  const menu = useClientMenu(shown);
  const making = useMaking(shown);
  const add = { label: t('make.named', { name: client.name }), items: making.menu };
  const OpenSheet = sheet && SHEETS[sheet];

  return (
    <>
      <Page
        fullWidth
        title=""
        actions={
          <>
            {isWide && (
              <Menu {...add} style={pillTarget}>
                <ButtonFace small icon="add" label={t('make.label')} />
              </Menu>
            )}
            <MenuButton variant="glass" label={t('common:more')} items={menu} />
          </>
        }
        floating={!isWide && <MenuButton variant="add" icon="add" {...add} />}
        onRefresh={open.rows.sync}
      >
        <ClientCover
          large
          client={client}
          theirs={theirs}
          style={{ minHeight: isWide ? 300 : 260 }}
        />
        <ClientNotices {...shown} />
        <Contents {...shown} />
      </Page>
      {making.sheets}
      {OpenSheet && <OpenSheet {...shown} onClosed={() => setSheet(undefined)} />}
    </>
  );
}

export function ClientScreen({ route }: ScreenProps<ClientsParams['Client']>): ReactNode {
  const { t } = useTranslation('clients');
  const hub = useWorkspaceHub();
  const query = useScreenRow('clients', route.params.id, 'client');
  const client = query.data;
  const open = client && hub.open(client.workspaceId);
  if (client && open) return <ClientPage key={client.id} open={open} client={client} />;
  return (
    <Page title={t('title')}>
      {isApiError(query.error, 'not_found') ? (
        <EmptyState icon="person-outline" tone="muted" title={t('gone')} />
      ) : (
        <Pending query={query} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start', paddingTop: space.sm },
  side: { width: SIDE_COLUMN },
});
