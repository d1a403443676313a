import type * as en from '../en/files';

export const files: typeof en.files = {
  sharedFiles: 'Fichiers partagés',
  from: (sender) => `Envoyé par \u2068${sender}\u2069`,
  path: 'Chemin du dossier',
  folders: 'Dossiers',
  layout: 'Affichage',
  layouts: { grid: 'Grille', cards: 'Cartes', list: 'Liste' },
  empty: { title: 'Ce dossier est vide', body: 'Les fichiers apparaîtront ici dès leur ajout.' },
  failed: 'Ce dossier ne s’est pas ouvert',
  backToTop: 'Revenir au début',
};
