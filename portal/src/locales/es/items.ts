import type * as en from '../en/items';
import { counted, formatCount, formatDate, formatPercent } from './format';

export const items: typeof en.items = {
  open: (name) => `Abrir ${name}`,
  newer: 'Recarga la página para verlo.',
  sections: 'Secciones',
  gone: 'Lo que estabas viendo se ha retirado.',
  slideshow: 'Presentación',
  download: 'Descargar',
  downloading: (percent) => `Descargando, ${formatPercent(percent)}`,
  photos: (count) => counted(count, 'foto'),
  photosAndVideos: (count) => `${formatCount(count)} fotos y vídeos`,
  files: (count) => counted(count, 'archivo'),
  items: (count) => counted(count, 'elemento'),
  availableUntil: (time) => `Disponible hasta el ${formatDate(time)}`,
  emptyGallery: {
    title: 'Aún no hay fotos',
    body: 'Aparecerán aquí en cuanto se añadan. Guarda este enlace.',
  },
  endedGallery: {
    title: 'Esta galería se ha cerrado',
    body: 'Sus fotos se han retirado. Si todavía las necesitas, pídeselas a quien te la envió.',
  },
};
