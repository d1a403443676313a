import type { FileItem } from '@glassine/core/library/item';
import { formatBytes } from '@glassine/core/rules/sizes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { playingSet, trackChosen } from '../../../state/player/playerSlice';
import { useAppDispatch, useAppSelector } from '../../../state/store';
import { KIND_LOOKS } from '../../previews/TypedTile';

export function AudioPage({ file }: { file: FileItem }): ReactNode {
  const { t } = useTranslation('player');
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(
    ({ player }) => player.isPlaying && player.track?.id === file.id,
  );
  const action = isPlaying
    ? { label: t('pause'), onPress: () => dispatch(playingSet(false)) }
    : { label: t('play'), onPress: () => dispatch(trackChosen(file)) };
  return (
    <EmptyState
      {...KIND_LOOKS.audio}
      title={file.name}
      message={formatBytes(file.sizeBytes)}
      action={action}
    />
  );
}
