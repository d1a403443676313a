import { isAtLeast } from '@glassine/core/rules/roles';
import { isWorking } from '@glassine/core/sharing/linkStatus';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card } from '../../components/content/Card';
import { Banner } from '../../components/feedback/Banner';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNetwork } from '../../services/useNetwork';
import { useAppSelector } from '../../state/store';
import { useMarkingProgress } from '../../state/watermarks/useWatermark';
import { useRows } from '../../state/workspaces/useRows';

interface Props {
  open: OpenWorkspace;
  galleryId: string;
  style?: StyleProp<ViewStyle>;
}

function useAdvice({ workspace }: OpenWorkspace): 'editor' | 'offline' | 'wifi' | 'drawing' {
  const { online, wifi } = useNetwork();
  const wifiOnly = useAppSelector((state) => state.uploadPreferences.wifiOnly);
  if (!isAtLeast(workspace.role, 'editor')) return 'editor';
  if (!online) return 'offline';
  return wifiOnly && !wifi ? 'wifi' : 'drawing';
}

/** Says what a gallery's watermarked links do not show yet, and how far the marking has come. */
export function MarkingNotice({ open, galleryId, style }: Props): ReactNode {
  const { t } = useTranslation('brand', { keyPrefix: 'marking' });
  const advice = useAdvice(open);
  const progress = useMarkingProgress(galleryId);
  if (!progress) return null;
  const { total, marked, waiting, withoutPreview } = progress;
  if (marked === total && withoutPreview === 0) return null;

  return (
    <Stack gap="sm" style={style}>
      {marked < total && (
        <Card>
          <Stack row>
            <Icon name="water-outline" size={20} color="accent" />
            <Stack grow gap="xxs">
              <Text variant="rowTitle">
                {waiting > 0
                  ? t('waiting', { count: waiting })
                  : t('updating', { count: total - marked })}
              </Text>
              <Text variant="detail" color="muted">
                {t(waiting > 0 ? 'notShown' : 'stillShown')} {t(`advice.${advice}`)}
              </Text>
            </Stack>
          </Stack>
          <ProgressBar stepped label={t('progress')} value={marked / total} />
        </Card>
      )}
      {withoutPreview > 0 && (
        <Banner
          tone="muted"
          icon="eye-off-outline"
          message={t('leftOut', { count: withoutPreview })}
        />
      )}
    </Stack>
  );
}

/** The same, for as long as one of the gallery's links is watermarked. */
export function GalleryMarkingNotice(props: Props): ReactNode {
  const hasProofs = useRows('links').data?.some(
    (link) =>
      link.firstTargetId === props.galleryId &&
      link.rights.watermark &&
      isWorking(link, props.open.clock.now()),
  );
  return hasProofs && <MarkingNotice {...props} />;
}
