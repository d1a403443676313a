import type * as en from '../en/items';
import { counted, formatCount, formatDate, formatPercent } from './format';

export const items: typeof en.items = {
  open: (name) => `Ouvrir ${name}`,
  newer: 'Actualisez la page pour l’afficher.',
  sections: 'Sections',
  gone: 'Ce que vous regardiez a été retiré.',
  slideshow: 'Diaporama',
  download: 'Télécharger',
  downloading: (percent) => `Téléchargement, ${formatPercent(percent)}`,
  photos: (count) => counted(count, 'photo'),
  photosAndVideos: (count) => `${formatCount(count)} photos et vidéos`,
  files: (count) => counted(count, 'fichier'),
  items: (count) => counted(count, 'élément'),
  availableUntil: (time) => `Disponible jusqu’au ${formatDate(time)}`,
  emptyGallery: {
    title: 'Pas encore de photos',
    body: 'Elles apparaîtront ici dès leur ajout. Gardez bien ce lien.',
  },
  endedGallery: {
    title: 'Cette galerie est fermée',
    body: 'Ses photos ont été retirées. Si vous en avez encore besoin, contactez la personne qui vous l’a envoyée.',
  },
};
