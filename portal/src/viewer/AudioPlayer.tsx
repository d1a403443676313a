import { formatDuration } from '@glassine/core/previews/duration';
import { pause, play } from 'ionicons/icons';
import type { AudioHTMLAttributes, JSX } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { IconButton } from '../kit/IconButton';
import { viewer } from '#words/viewer';

const text = viewer.audio;

export function AudioPlayer(props: AudioHTMLAttributes<HTMLAudioElement>): JSX.Element {
  const audio = useRef<HTMLAudioElement>(null);
  const [{ paused, at, length }, setState] = useState({ paused: true, at: 0, length: 0 });

  function follow({ currentTarget: media }: { currentTarget: HTMLAudioElement }): void {
    // A recording that states no length is as long as what has been played.
    const known = Number.isFinite(media.duration) ? media.duration : media.currentTime;
    setState({ paused: media.paused, at: media.currentTime, length: known });
  }

  function toggle(): void {
    // A file that cannot be played says so through `onError`.
    if (paused) audio.current?.play().catch(() => null);
    else audio.current?.pause();
  }

  function seek({ currentTarget }: { currentTarget: HTMLInputElement }): void {
    if (audio.current) audio.current.currentTime = currentTarget.valueAsNumber;
  }

  return (
    <div class="audio-player">
      <audio
        {...props}
        ref={audio}
        onPlay={follow}
        onPause={follow}
        onSeeking={follow}
        onTimeUpdate={follow}
        onDurationChange={follow}
      />
      <input
        type="range"
        aria-label={text.position}
        aria-valuetext={formatDuration(at)}
        max={Math.round(length)}
        value={at}
        style={{ '--played': `${length ? (at / length) * 100 : 0}%` }}
        onInput={seek}
      />
      <span class="detail">{formatDuration(at)}</span>
      <span class="detail">{formatDuration(length)}</span>
      <IconButton
        icon={paused ? play : pause}
        label={paused ? text.play : text.pause}
        onClick={toggle}
      />
    </div>
  );
}
