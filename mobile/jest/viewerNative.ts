// Stand-ins for the native players. Tests reach a player through `useAudioPlayer.mock.results`.
jest.mock('expo-audio', () => {
  const { useEffect, useMemo } = require('react');
  const { EventEmitter, useEvent } = require('expo');
  const status = { isLoaded: true, playing: false, currentTime: 0, duration: 30 };

  function useAudioPlayer(source: string) {
    const player = useMemo(
      () =>
        Object.assign(new EventEmitter(), {
          source,
          isLoaded: true,
          play: jest.fn(),
          pause: jest.fn(),
          replace: jest.fn(),
          seekTo: jest.fn(),
          release: jest.fn(),
        }),
      [source],
    );
    useEffect(() => player.release, [player]);
    return player;
  }

  return {
    setAudioModeAsync: jest.fn(async () => undefined),
    useAudioPlayer: jest.fn(useAudioPlayer),
    useAudioPlayerStatus: (player: unknown) => useEvent(player, 'playbackStatusUpdate', status),
  };
});

jest.mock('expo-video', () => {
  const { useMemo } = require('react');
  const { EventEmitter } = require('expo');
  const newPlayer = (source: string) =>
    Object.assign(new EventEmitter(), { source, status: 'readyToPlay', play: jest.fn() });
  return {
    VideoView: 'VideoView',
    createVideoPlayer: jest.fn(),
    useVideoPlayer: (source: string) => useMemo(() => newPlayer(source), [source]),
  };
});

jest.mock('@react-native-community/slider', () => ({ __esModule: true, default: 'Slider' }));
