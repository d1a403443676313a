export const files = {
  sharedFiles: 'Shared files',
  from: (sender: string) => `From ${sender}`,
  path: 'Folder path',
  folders: 'Folders',
  layout: 'Layout',
  layouts: { grid: 'Grid', cards: 'Cards', list: 'List' },
  empty: { title: 'This folder is empty', body: 'Files appear here as soon as they are added.' },
  failed: 'This folder did not open',
  backToTop: 'Back to the start',
};
