import { isReadable } from '@glassine/core/api/contracts/unreadable';
import { dateOrder, nameOrder, signatureState } from '@glassine/core/clients/listing';
import type { SignatureRequest } from '@glassine/core/signatures/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Group, GroupCell } from '../../components/content/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { SettingRow } from '../../components/rows/SettingRow';
import { Stack } from '../../components/Stack';
import { UnreadableRow } from '../../components/rows/UnreadableRow';
import { ScreenList } from '../../components/screen/ScreenList';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsArchived } from '../../state/clients/useClientIndex';
import { maySign, useSignatureRequests } from '../../state/signatures/requests';
import { useAttempt } from '../../state/useAttempt';
import { useWorkspace } from '../../state/workspaces/useWorkspace';
import { ClientsFrame } from '../clients/ClientsFrame';
import { useListing } from '../clients/useListing';
import { DraftsAndTemplates } from './DraftsAndTemplates';
import { SignatureRow } from './SignatureRow';

export function SignaturesList(): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'list' });
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const query = useSignatureRequests();
  const isArchived = useIsArchived();
  const now = Date.now();
  const {
    shown: requests,
    controls,
    allArchived,
  } = useListing<SignatureRequest>('signatures', query.all, {
    stateOf: (request) => (isArchived(request) ? 'archived' : signatureState(request, now)),
    orders: {
      name: ({ title }) => nameOrder(title),
      ending: (request) =>
        dateOrder(signatureState(request, now) === 'waiting' ? request.expiresAt : null, now),
    },
  });
  const hasRequests = query.all.length > 0;

  const start = (): void => attempt(() => navigation.navigate('NewSignature'));
  const create = maySign(useWorkspace()) ? { label: t('create'), onPress: start } : undefined;
  const empty = create ? (
    <EmptyState
      icon="create-outline"
      title={t('empty')}
      message={t('emptyDetail')}
      action={create}
    />
  ) : (
    <EmptyState icon="lock-closed-outline" title={t('viewer')} message={t('viewerDetail')} />
  );

  const header = (
    <>
      <Stack gap="xl">
        {create && (
          <Group>
            <SettingRow
              icon="create-outline"
              label={t('inPerson')}
              hint={t('inPersonHint')}
              onPress={() => navigation.navigate('InPerson')}
            />
            <Divider />
            <SettingRow
              icon="copy-outline"
              label={t('newTemplate')}
              hint={t('newTemplateHint')}
              onPress={() => attempt(() => navigation.navigate('EditTemplate'))}
            />
          </Group>
        )}
        <DraftsAndTemplates aboveRequests={hasRequests} />
      </Stack>
      {controls}
    </>
  );

  return (
    <ClientsFrame segment="signatures" create={hasRequests ? create : undefined}>
      <ScreenList
        data={requests}
        keyExtractor={({ id }) => id}
        onRefresh={query.refetch}
        ListHeaderComponent={header}
        ListEmptyComponent={allArchived ?? (query.data ? empty : <Pending query={query} />)}
        renderItem={({ item, index }) => (
          <GroupCell index={index} count={requests.length}>
            {isReadable(item) ? (
              <SignatureRow namesSigners request={item} />
            ) : (
              <UnreadableRow reason={item.unreadable} />
            )}
          </GroupCell>
        )}
      />
    </ClientsFrame>
  );
}
