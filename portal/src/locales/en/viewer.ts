import { formatCount } from './format';

export const viewer = {
  title: 'Viewer',
  position: (at: number, count: number) => `${formatCount(at)} of ${formatCount(count)}`,
  previous: 'Previous',
  next: 'Next',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  play: 'Play slideshow',
  pause: 'Pause slideshow',
  audio: { play: 'Play', pause: 'Pause', position: 'Position' },
  comments: 'Comments',
  hideComments: 'Hide comments',
  failed: 'This file did not open',
  noPreview: 'No preview for this file',
  cannotPlay: 'This browser cannot play this file',
  tooLarge: 'This file is too large to show here',
  downloadInstead: 'Download it to open it in another app.',
  askForCopy: 'Downloads are off for this link, so ask the sender for a copy.',
};
