export const player = {
  label: 'Player',
  play: 'Play',
  pause: 'Pause',
  close: 'Close player',
  position: 'Position',
  timeOf: '{{time}} of {{total}}',
  cannotPlay: 'This can’t be played here.',
} as const;
