import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { useOpenTab } from '../../navigation/useAppNavigation';
import { useGalleries } from '../../state/galleries/useGalleries';
import { useLibrary } from '../../state/library/useLibrary';
import { useAppSelector } from '../../state/store';
import { useWorkspace } from '../../state/workspaces/useWorkspace';
import { useTheme } from '../../theme';
import { SleeveArt } from '../accounts/SleeveArt';
import { FirstSteps } from './FirstSteps';

/** The first steps until a gallery is published, and what stands in for an otherwise bare Home. */
export function Beginnings({ isWaitingOnClients }: { isWaitingOnClients: boolean }): ReactNode {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const openTab = useOpenTab();
  const library = useLibrary();
  const galleries = useGalleries();
  const { role } = useWorkspace();
  const hidden = useAppSelector((state) => state.firstSteps.hidden);
  const isBare =
    !isWaitingOnClients && !galleries.data?.length && library.recentPhotos().length === 0;

  if (!galleries.data || !library.isComplete) return isBare && <Pending query={galleries} />;
  const hasDelivered = galleries.data.some(({ publishedAt }) => publishedAt !== null);
  if (!hasDelivered && !hidden && role === 'owner') {
    return (
      <>
        <FirstSteps hasFiles={library.summary(null).files > 0} draftId={galleries.data[0]?.id} />
        {isBare && (
          <View style={styles.art}>
            <SleeveArt ground={colors.page} />
          </View>
        )}
      </>
    );
  }
  const action = { label: t('quiet.action'), onPress: () => openTab('Library') };
  return (
    isBare && (
      <EmptyState
        icon="images-outline"
        title={t('quiet.title')}
        message={t('quiet.message')}
        action={action}
      />
    )
  );
}

const styles = StyleSheet.create({ art: { flexGrow: 1, minHeight: 180, maxHeight: 380 } });
