export const search = {
  title: 'Search',
  field: 'Search by name or keyword',
  clear: 'Clear',
  type: 'Type',
  filters: {
    all: 'All',
    photos: 'Photos',
    videos: 'Videos',
    audio: 'Audio',
    documents: 'Documents',
    folders: 'Folders',
  },
  recent: 'Recently added',
  results_one: '1 result',
  results_other: '{{count, number}} results',
  start: {
    title: 'Find a file or folder',
    message:
      'Names and keywords are searched on this device. What you type is never sent anywhere.',
  },
  nothing: {
    title: 'Nothing found',
    message: 'Try fewer words, another type or another workspace.',
  },
} as const;
