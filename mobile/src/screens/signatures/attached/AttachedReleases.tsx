import type { SignatureRequest } from '@glassine/core/signatures/requests';
import { dateOf, stageAt } from '@glassine/core/signatures/timeline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Group, GroupCell } from '../../../components/content/Card';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Pending } from '../../../components/feedback/Pending';
import { Row } from '../../../components/rows/Row';
import { SettingRow } from '../../../components/rows/SettingRow';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { formatDate, joinFacts } from '../../../locales/format';
import type { ScreenProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useSignatureRequests } from '../../../state/signatures/requests';
import type { SignaturesParams } from '../routes';
import { StagePill } from '../StagePill';
import { whoSigns } from '../whoSigns';

/** From the device's index, which holds only the requests that this member may see. */
function useAttached(id: string | null): SignatureRequest[] {
  return (useSignatureRequests().data ?? []).filter(
    ({ attachedTo }) => id !== null && attachedTo === id,
  );
}

/** For a folder or a gallery. It shows only once something is attached. */
export function AttachedReleases({
  id,
  style,
}: {
  id: string | null;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation('signatures');
  const navigation = useAppNavigation();
  const requests = useAttached(id);
  if (id === null || requests.length === 0) return null;
  const signed = requests.filter((request) => stageAt(request, Date.now()) === 'signed').length;
  return (
    <View style={style}>
      <Group>
        <SettingRow
          icon="create-outline"
          label={t('attached.title')}
          value={t('list.signedOf', { signed, all: requests.length })}
          onPress={() => navigation.navigate('AttachedReleases', { id })}
        />
      </Group>
    </View>
  );
}

export function AttachedReleasesScreen({
  route,
}: ScreenProps<SignaturesParams['AttachedReleases']>): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'attached' });
  const navigation = useAppNavigation();
  const query = useSignatureRequests();
  const requests = useAttached(route.params.id);
  const empty = <EmptyState icon="create-outline" title={t('empty')} message={t('emptyDetail')} />;
  return (
    <Screen title={t('title')}>
      <ScreenList
        data={requests}
        keyExtractor={({ id }) => id}
        onRefresh={query.refetch}
        ListEmptyComponent={query.data ? empty : <Pending query={query} />}
        renderItem={({ item, index }) => (
          <GroupCell index={index} count={requests.length}>
            <Row
              icon="person-outline"
              title={whoSigns(item)}
              subtitle={joinFacts(item.title, formatDate(dateOf(item)))}
              trailing={<StagePill request={item} />}
              onPress={() => navigation.navigate('Signature', { id: item.id })}
            />
          </GroupCell>
        )}
      />
    </Screen>
  );
}
