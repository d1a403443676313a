import type { FileItem } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { errorMessage, isOffline } from '../../../components/feedback/errorMessage';
import { usePictureFailure } from '../../../state/previews/usePicture';
import { space } from '../../../theme';
import { useControlInsets } from './useControlInsets';

/** Says, over whatever is already on show, why the rest has not come. */
export function FaultBanner({ error, retry }: { error?: unknown; retry?(): void }): ReactNode {
  const { t } = useTranslation();
  const { top } = useControlInsets();
  if (!error) return null;
  return (
    <View style={[styles.strip, { top }]}>
      <View style={styles.banner}>
        <Banner
          tone={isOffline(error) ? 'muted' : 'warning'}
          icon={isOffline(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
          message={errorMessage(error)}
          action={retry && { label: t('tryAgain'), onPress: retry }}
        />
      </View>
    </View>
  );
}

export function PreviewFault({ file }: { file: FileItem }): ReactNode {
  return <FaultBanner {...usePictureFailure(file, 'preview')} />;
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: { width: '100%', maxWidth: 480 },
});
