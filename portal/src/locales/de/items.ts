import type * as en from '../en/items';
import { counted, formatCount, formatDate, formatPercent } from './format';

export const items: typeof en.items = {
  open: (name) => `${name} öffnen`,
  newer: 'Dafür ist die Seite zu alt. Bitte neu laden.',
  sections: 'Abschnitte',
  gone: 'Was Sie gerade angesehen haben, wurde entfernt.',
  slideshow: 'Diashow',
  download: 'Download',
  downloading: (percent) => `Download läuft, ${formatPercent(percent)}`,
  photos: (count) => counted(count, 'Foto'),
  photosAndVideos: (count) => `${formatCount(count)} Fotos und Videos`,
  files: (count) => counted(count, 'Datei', 'Dateien'),
  items: (count) => counted(count, 'Element', 'Elemente'),
  availableUntil: (time) => `Verfügbar bis ${formatDate(time)}`,
  emptyGallery: {
    title: 'Noch keine Fotos',
    body: 'Sobald sie da sind, sehen Sie sie hier. Heben Sie diesen Link gut auf.',
  },
  endedGallery: {
    title: 'Diese Galerie ist geschlossen',
    body: 'Die Fotos wurden entfernt. Wenn Sie sie noch brauchen, fragen Sie gern beim Absender nach.',
  },
};
