import { isCutOff } from '@glassine/core/background/scheduler';
import type { FileItem } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { errorMessage, isOffline } from '../../../components/feedback/errorMessage';
import { usePicture, usePictureState } from '../../../state/previews/usePicture';
import { space } from '../../../theme';
import { useControlInsets } from './useControlInsets';

interface Props {
  title?: string;
  error?: unknown;
  retry?(): void;
}

/** Says, over whatever is already on show, why the rest has not come. */
export function FaultBanner({ title, error, retry }: Props): ReactNode {
  const { t } = useTranslation();
  const { top } = useControlInsets();
  if (!error) return null;
  return (
    <View style={[styles.strip, { top }]}>
      <View style={styles.banner}>
        <Banner
          tone={isOffline(error) ? 'muted' : 'warning'}
          icon={isOffline(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
          title={title}
          message={errorMessage(error)}
          action={retry && { label: t('tryAgain'), onPress: retry }}
        />
      </View>
    </View>
  );
}

export function PreviewFault({ file }: { file: FileItem }): ReactNode {
  const { t } = useTranslation('kept');
  const { error, retry } = usePictureState(file, 'preview');
  const missing = t(usePicture(file, 'thumbnail') ? 'missing.small' : 'missing.photo');
  return <FaultBanner title={isCutOff(error) ? missing : undefined} error={error} retry={retry} />;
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
