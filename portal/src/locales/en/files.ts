export const files = {
  sharedFiles: 'Shared files',
  from: (sender: string) => `From \u2068${sender}\u2069`,
  path: 'Folder path',
  folders: 'Folders',
  layout: 'Layout',
  layouts: { grid: 'Grid', cards: 'Cards', list: 'List' },
  empty: { title: 'This folder is empty', body: 'Files appear here as soon as they are added.' },
  failed: 'This folder did not open',
  backToTop: 'Back to the start',
};
