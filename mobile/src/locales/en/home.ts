export const home = {
  title: 'Home',
  offline: 'Your Library and lists still open, and uploads will wait.',
  waiting: 'Waiting on clients',
  more: {
    signatures: '{{more, number}} more signature requests',
    requests: '{{more, number}} more file requests',
  },
  recent: 'Recent photos',
  allPhotos: 'See all photos',
  steps: {
    title: 'Your first delivery',
    hide: 'Hide',
    done: 'Done',
    photos: {
      title: 'Add a shoot',
      detail: 'Originals are encrypted on this device, then uploaded at full quality.',
      action: 'Choose photos',
    },
    gallery: {
      title: 'Make a gallery',
      detail: 'Pick the photos, a cover and one of six themes.',
      action: 'Go to galleries',
    },
    send: {
      title: 'Send it to your client',
      detail: 'They need only the link. Their hearts and picks appear here.',
      action: 'Open your gallery',
    },
  },
  quiet: {
    title: 'Nothing here yet',
    message: 'New photos and news from clients will appear here.',
    action: 'Open the Library',
  },
} as const;
