import type * as en from '../en/files';

export const files: typeof en.files = {
  sharedFiles: 'Geteilte Dateien',
  from: (sender) => `Absender: \u2068${sender}\u2069`,
  path: 'Ordnerpfad',
  folders: 'Ordner',
  layout: 'Ansicht',
  layouts: { grid: 'Raster', cards: 'Karten', list: 'Liste' },
  empty: {
    title: 'Dieser Ordner ist leer',
    body: 'Sobald Dateien hinzukommen, sehen Sie sie hier.',
  },
  failed: 'Der Ordner ließ sich nicht öffnen',
  backToTop: 'Zurück zum Anfang',
};
