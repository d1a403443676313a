import {
  phaseOf,
  shareSent,
  type BatchView,
  type Phase,
} from '@glassine/core/uploads/queue/snapshot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/content/IconTile';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services/useServices';
import { useGalleries } from '../../state/galleries/useGalleries';
import { useAppSelector } from '../../state/store';
import { useUploadQueue, useUploads } from '../../state/uploads/useUploads';
import { radius, size, space, type Tone } from '../../theme';
import { useAskToStop } from './useAskToStop';
import { detailOf, headlineOf, ifLockedOf } from './words';

const BAR_TONES: Partial<Record<Phase, Tone>> = { uploading: 'accent', failed: 'warning' };

interface Props {
  batch: BatchView;
  onOpen?(): void;
}

/** What becomes of the batch once the phone is put away, where that is less than all of it going on. */
function CarryOnNote({ batch }: Props): ReactNode {
  const { t } = useTranslation('uploads');
  const { backgroundSession } = useServices().uploader;
  const { mustStayOpen } = useUploadQueue();
  const wifiOnly = useAppSelector((state) => state.uploadPreferences.wifiOnly);
  if (!mustStayOpen && !backgroundSession) return null;
  return (
    <Text variant="detail" color={mustStayOpen ? 'warning' : 'muted'} style={styles.figures}>
      {mustStayOpen ? t('carryOn.refused') : ifLockedOf(batch, wifiOnly)}
    </Text>
  );
}

/** How far one batch has got, with Stop batch beside it, or Dismiss once it has ended. */
export function BatchSummary({ batch, onOpen }: Props): ReactNode {
  const { t } = useTranslation('uploads');
  const { queue } = useUploads();
  const { hold, bytesPerSecond } = useUploadQueue();
  const phase = phaseOf(batch, hold);
  const { unfinished, sentBytes, totalBytes } = batch.tally;
  const { isCounting, isSure } = useAskToStop(batch.targetId);
  const hasGallery = useGalleries().all.some(({ id }) => id === batch.gallery?.id);
  const headline = headlineOf(batch, phase, hasGallery);
  const detail = detailOf(batch, phase, bytesPerSecond);

  async function stop(): Promise<void> {
    if (await isSure('batch', batch.uploads)) await queue.stop(batch.id);
  }

  return (
    <Stack row gap="md">
      {phase === 'done' && <IconTile icon="checkmark" tone="success" />}
      <View style={[styles.words, { gap: unfinished > 0 ? 6 : space.xxs }]}>
        <Text
          variant="rowTitle"
          aria-live={phase === 'uploading' ? 'off' : 'polite'}
          style={styles.figures}
        >
          {headline}
        </Text>
        {unfinished > 0 && (
          <ProgressBar
            stepped
            label={t('progress')}
            value={shareSent(sentBytes, totalBytes)}
            tone={BAR_TONES[phase] ?? 'muted'}
          />
        )}
        {detail ? (
          <Text variant="detail" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
        {phase === 'uploading' && <CarryOnNote batch={batch} />}
        {onOpen && (
          <Touchable
            aria-label={t('showAll')}
            feedback="tint"
            onPress={onOpen}
            style={styles.opener}
          />
        )}
      </View>
      {unfinished > 0 ? (
        <Button
          small
          variant="secondary"
          label={t('stop.action')}
          busy={isCounting}
          onPress={stop}
        />
      ) : (
        <IconButton
          icon="close"
          color="muted"
          label={t('dismiss')}
          onPress={() => queue.dismiss(batch.id)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
  opener: { ...StyleSheet.absoluteFill, margin: -space.xs, borderRadius: radius.tile },
});
