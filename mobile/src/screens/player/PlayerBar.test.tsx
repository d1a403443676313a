import { act, fireEvent, screen } from '@testing-library/react-native';
import { useAudioPlayer } from 'expo-audio';
import { testFile } from '../../../../dev/testing/libraryItems';
import { press, showViewer } from '../../../jest/showViewer';

const tune = testFile('Theme.mp3');
const bar = () => screen.queryByLabelText('Player');
const nativePlayer = () => jest.mocked(useAudioPlayer).mock.results.at(-1)!.value;

function report(change: object) {
  const status = { playing: false, currentTime: 12, duration: 30, ...change };
  act(() => Object.assign(nativePlayer(), status).emit('playbackStatusUpdate', status));
}

it('acceptance 12: audio plays in the floating bar, and closing it stops playback', async () => {
  const release = jest.fn();
  await showViewer([tune], { playable: async () => ({ url: 'file:///Theme.mp3', release }) });
  const player = nativePlayer();
  expect(screen.queryByLabelText('Viewer')).toBeNull();
  expect(bar()).toHaveTextContent(/Theme\.mp3/);
  expect(player.source).toBe('file:///Theme.mp3');
  expect(player.play).toHaveBeenCalledTimes(1);

  await press('Pause');
  expect(player.pause).toHaveBeenCalledTimes(1);
  fireEvent(screen.getByLabelText('Position'), 'slidingComplete', 21);
  expect(player.seekTo).toHaveBeenCalledWith(21);

  await press('Close player');
  expect(bar()).toBeNull();
  expect(player.release).toHaveBeenCalled();
  expect(release).toHaveBeenCalled();
});

it('follows the system through an interruption, the end of the track and a failure', async () => {
  await showViewer([tune]);
  report({ playing: true });
  report({ playing: false });
  expect(bar()).toHaveTextContent(/0:12/);
  await press('Play');
  expect(nativePlayer().play).toHaveBeenCalledTimes(2);

  report({ didJustFinish: true });
  expect(nativePlayer().replace).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();

  report({ error: 'Unknown codec' });
  expect(bar()).toHaveTextContent(/This can’t be played here/);
  expect(screen.getByRole('button', { name: 'Save to Files' })).toBeOnTheScreen();
});
