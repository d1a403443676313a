import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../store';
import { playingSet } from './playerSlice';

interface Playback {
  seconds: number;
  totalSeconds: number;
  hasFailed: boolean;
  seek(seconds: number): void;
}

/** Plays an address while the store says so, and stops for good when its component goes. */
export function usePlayback(url: string): Playback {
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector((state) => state.player.isPlaying);
  const player = useAudioPlayer(url);
  const { didJustFinish, currentTime, duration, error } = useAudioPlayerStatus(player);
  // In a browser a status says "loaded" from the start, and "not playing" during a seek.
  const { isLoaded } = player;

  useEffect(() => void setAudioModeAsync({ playsInSilentMode: true }), []);

  useEffect(() => {
    if (!isLoaded) return;
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isLoaded, isPlaying]);

  // A call, a media key or unplugged headphones start and stop it from outside.
  useEffect(() => {
    let wasPlaying = false;
    const subscription = player.addListener('playbackStatusUpdate', ({ isBuffering }) => {
      const { playing } = player;
      if (isBuffering || playing === wasPlaying) return;
      wasPlaying = playing;
      dispatch(playingSet(playing));
    });
    return () => subscription.remove();
  }, [player, dispatch]);

  // A finished track does not always play again after a seek, so it is loaded afresh.
  useEffect(() => {
    if (!didJustFinish) return;
    dispatch(playingSet(false));
    player.pause();
    player.replace(url);
  }, [player, url, didJustFinish, dispatch]);

  return {
    seconds: currentTime,
    totalSeconds: duration,
    hasFailed: Boolean(error),
    seek: (seconds) => void player.seekTo(seconds),
  };
}
