import { closeRequest, deleteRequest } from '@glassine/core/api/contracts/requests';
import type { FileRequest } from '@glassine/core/requests/fileRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { SettingRow } from '../../components/rows/SettingRow';
import { Page } from '../../components/screen/Page';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { confirm } from '../../components/sheet/ask';
import type { ScreenProps } from '../../navigation/types';
import { useOpenTab } from '../../navigation/useAppNavigation';
import { useAccount } from '../../state/accounts/useAccount';
import { useReadActivity } from '../../state/activity/useReadActivity';
import { useReceivedFiles, useRequest, useRequestChange } from '../../state/requests/queries';
import { useRefreshRows } from '../../state/workspaces/useRows';
import { useViewerList } from '../../state/viewer/tiles';
import { ReceivedRow, bySender, type Received } from './ReceivedRow';
import { RequestOverview } from './RequestOverview';

export function RequestScreen({ route }: ScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation('requests');
  const { id } = route.params;
  const query = useRequest(id);
  useReadActivity(id);

  if (query.data) return <RequestDetail key={id} request={query.data} />;
  return (
    <Page title={t('fallbackTitle')}>
      <Pending query={query} />
    </Page>
  );
}

function RequestDetail({ request }: { request: FileRequest }): ReactNode {
  const { t } = useTranslation('requests');
  const refresh = useRefreshRows();
  const query = useReceivedFiles(request);
  const files = query.data ?? [];
  const { list, showRow } = useViewerList<Received>();
  const rows = bySender(files);
  const onShow = (fileId: string): void =>
    showRow(rows.findIndex(({ file }) => file.id === fileId));
  const isOpen = request.status !== 'expired';
  return (
    <Screen title={t('fallbackTitle')}>
      <ScreenList
        ref={list}
        data={rows}
        keyExtractor={({ file }) => file.id}
        getItemType={({ index }) => (index === 0 ? 'first' : 'other')}
        onRefresh={() => Promise.all([refresh(), query.refetch()])}
        renderItem={({ item }) => <ReceivedRow {...item} request={request} onShow={onShow} />}
        ListHeaderComponent={
          <RequestOverview request={request} files={files}>
            <EndRow id={request.id} ending={isOpen ? 'close' : 'remove'} />
          </RequestOverview>
        }
        ListEmptyComponent={
          !query.data && request.receivedCount > 0 ? (
            <Pending query={query} />
          ) : (
            <EmptyState
              icon="file-tray-outline"
              tone="muted"
              title={t(isOpen ? 'detail.nothingTitle' : 'detail.nothingClosedTitle')}
              message={t(isOpen ? 'detail.nothingMessage' : 'detail.closedMessage')}
            />
          )
        }
      />
    </Screen>
  );
}

function EndRow({ id, ending }: { id: string; ending: 'close' | 'remove' }): ReactNode {
  const { t } = useTranslation('requests');
  const { api } = useAccount();
  const openTab = useOpenTab();
  const label = t(`${ending}.action`);
  const end = useRequestChange(async () => {
    await api.call(ending === 'close' ? closeRequest : deleteRequest, { params: { id } });
    if (ending === 'remove') openTab('Clients', { segment: 'requests' });
  });

  async function ask(): Promise<void> {
    const words = { title: t(`${ending}.title`), message: t(`${ending}.message`) };
    if (await confirm({ ...words, confirmLabel: label, destructive: true })) await end.submit();
  }

  const icon = ending === 'close' ? 'lock-closed-outline' : 'trash-outline';
  return <SettingRow destructive icon={icon} label={label} onPress={ask} />;
}
