import { counted, formatCount, formatDate } from './format';

export const items = {
  open: (name: string) => `Open ${name}`,
  newer: 'Needs a newer page. Try reloading.',
  sections: 'Sections',
  gone: 'The sender has removed what you were looking at.',
  slideshow: 'Slideshow',
  download: 'Download',
  downloading: (percent: number) => `Downloading, ${percent}%`,
  photos: (count: number) => counted(count, 'photo'),
  photosAndVideos: (count: number) => `${formatCount(count)} photos and videos`,
  files: (count: number) => counted(count, 'file'),
  items: (count: number) => counted(count, 'item'),
  availableUntil: (time: number) => `Available until ${formatDate(time)}`,
  emptyGallery: {
    title: 'No photos yet',
    body: 'They will be here as soon as they are added. Keep this link.',
  },
  endedGallery: {
    title: 'This gallery has ended',
    body: 'Its photos have been removed. Ask the person who sent it if you still need them.',
  },
};
