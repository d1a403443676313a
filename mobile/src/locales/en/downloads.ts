export const downloads = {
  to: { browser: 'Download', photos: 'Save to Photos', files: 'Save to Files' },
  done: { browser: 'Downloaded', photos: 'Saved to Photos', files: 'Saved to Files' },
  label: 'Downloading',
  files_one: '{{count}} file',
  files_other: '{{count}} files',
  share: '{{part}} of {{whole}}',
  cancel: 'Cancel download',
  nothing: 'There are no files here to save.',
  failed: 'The download didn’t finish. {{reason}}',
  noRoom: 'There isn’t enough free space on this phone.',
  photosDenied: 'Glassine isn’t allowed to add to Photos.',
  openSettings: 'Settings',
} as const;
