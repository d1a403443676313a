import { isTemporary } from '@glassine/core/api/errors';
import { isFile, type FileItem } from '@glassine/core/library/item';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { errorMessage } from '../../components/feedback/errorMessage';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Text } from '../../components/Text';
import { usePlayable, type Loading } from '../../state/downloads/useFileContent';
import { useItem } from '../../state/library/useLibrary';
import { playerClosed, playingSet } from '../../state/player/playerSlice';
import { usePlayback } from '../../state/player/usePlayback';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { SaveButton } from '../downloads/SaveButton';
import { FloatingBar } from './FloatingBar';
import { Scrubber } from './Scrubber';

interface BarProps extends PropsWithChildren {
  file: FileItem;
  control?: ReactNode;
}

function Bar({ file, control, children }: BarProps): ReactNode {
  const { t } = useTranslation('player');
  const dispatch = useAppDispatch();
  const close = { label: t('close'), onPress: () => dispatch(playerClosed()) };
  return (
    <FloatingBar
      label={t('label')}
      icon="musical-notes"
      title={file.name}
      control={control}
      close={close}
    >
      {children}
    </FloatingBar>
  );
}

type TrackProps = Loading<unknown> & { file: FileItem };

function Reason({ children }: PropsWithChildren): ReactNode {
  return (
    <Text variant="detail" color="muted">
      {children}
    </Text>
  );
}

function Stopped({ file, error, retry }: TrackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Bar file={file} control={<IconButton icon="refresh" label={t('tryAgain')} onPress={retry} />}>
      <Reason>{errorMessage(error)}</Reason>
    </Bar>
  );
}

function Playing({ url, ...track }: TrackProps & { url: string }): ReactNode {
  const { file, error } = track;
  const { t } = useTranslation('player');
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector((state) => state.player.isPlaying);
  const { hasFailed, ...position } = usePlayback(url);

  if (error && (hasFailed || !isTemporary(error))) return <Stopped {...track} />;
  if (hasFailed) {
    return (
      <Bar file={file} control={<SaveButton file={file} />}>
        <Reason>{t('cannotPlay')}</Reason>
      </Bar>
    );
  }
  const verb = isPlaying ? 'pause' : 'play';
  const toggle = (): unknown => dispatch(playingSet(!isPlaying));
  return (
    <Bar file={file} control={<IconButton icon={verb} label={t(verb)} onPress={toggle} />}>
      {error ? <Reason>{errorMessage(error)}</Reason> : <Scrubber {...position} />}
    </Bar>
  );
}

function Track({ file }: { file: FileItem }): ReactNode {
  const { t } = useTranslation();
  const { value, progress, ...failure } = usePlayable(file);
  if (value) return <Playing key={value.url} {...failure} file={file} url={value.url} />;
  if (failure.error) return <Stopped {...failure} file={file} />;
  return (
    <Bar file={file}>
      <ProgressBar label={t('loading')} value={progress} />
    </Bar>
  );
}

export function PlayerBar(): ReactNode {
  const dispatch = useAppDispatch();
  const track = useAppSelector((state) => state.player.track);
  const item = useItem(track?.id, track?.workspaceId);
  const isGone = track !== null && !item;

  useEffect(() => {
    if (isGone) dispatch(playerClosed());
  }, [isGone, dispatch]);

  return isFile(item) ? <Track key={item.id} file={item} /> : null;
}
