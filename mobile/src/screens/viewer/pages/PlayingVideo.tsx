import { isTemporary } from '@glassine/core/api/errors';
import type { FileItem } from '@glassine/core/library/item';
import { useEvent } from 'expo';
import { VideoView, useVideoPlayer } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePlayable, type Loading } from '../../../state/downloads/useFileContent';
import { playingSet } from '../../../state/player/playerSlice';
import { useAppDispatch } from '../../../state/store';
import { makeStyles } from '../../../theme';
import { FaultBanner } from '../controls/FaultBanner';
import { useControlInsets } from '../controls/useControlInsets';
import { layoutOf } from '../presentation';
import { useStage } from '../stageContext';
import { Opening } from './Opening';
import { SaveInstead } from './SaveInstead';

/** Thins out on a swipe down, which uncovers the poster that follows the finger. */
function Fading({ style, children }: ViewProps): ReactNode {
  const { presence } = useStage().motion;
  const fade = useAnimatedStyle(() => ({ opacity: presence.get() ** 4 }));
  return <Animated.View style={[style, fade]}>{children}</Animated.View>;
}

interface FilmProps extends Loading<unknown> {
  file: FileItem;
  url: string;
}

function Film({ file, url, error, retry }: FilmProps): ReactNode {
  const dispatch = useAppDispatch();
  const { size } = useStage();
  const { top, bottom } = useControlInsets();
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasLoaded, setHasLoaded] = useState(false);
  if (status === 'readyToPlay' && !hasLoaded) setHasLoaded(true);

  useEffect(() => {
    if (!hasLoaded) return;
    dispatch(playingSet(false));
    player.play();
  }, [player, hasLoaded, dispatch]);

  // A fault that may pass leaves the film in its place, with what it has buffered.
  if (error && (status === 'error' || !isTemporary(error))) {
    return <Opening error={error} retry={retry} />;
  }
  if (status === 'error') return <SaveInstead file={file} reason="cannotPlay" />;
  const { fitted } = layoutOf(file, { width: size.width, height: size.height - top - bottom });
  return (
    <>
      <Fading>
        <VideoView
          player={player}
          playsInline
          // Android's is an activity of its own, which neither the lock nor the switcher's veil covers.
          fullscreenOptions={{ enable: Platform.OS !== 'android' }}
          style={fitted}
        />
      </Fading>
      <FaultBanner error={error} retry={retry} />
    </>
  );
}

/** Lies over the pager, so that the system's controls get their touches. Swipes pass around it. */
export function PlayingVideo({ file, onStop }: { file: FileItem; onStop(): void }): ReactNode {
  const styles = useStyles();
  const playable = usePlayable(file);
  return (
    <>
      <Fading style={[StyleSheet.absoluteFill, styles.curtain]} />
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        {playable.value ? (
          <Film key={playable.value.url} {...playable} file={file} url={playable.value.url} />
        ) : (
          <Opening {...playable} onCancel={onStop} />
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  curtain: { backgroundColor: colors.stage, pointerEvents: 'none' },
  centred: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
}));
