import type * as en from '../en/files';

export const files: typeof en.files = {
  sharedFiles: 'Archivos compartidos',
  from: (sender) => `De \u2068${sender}\u2069`,
  path: 'Ruta de la carpeta',
  folders: 'Carpetas',
  layout: 'Vista',
  layouts: { grid: 'Cuadrícula', cards: 'Tarjetas', list: 'Lista' },
  empty: {
    title: 'Esta carpeta está vacía',
    body: 'Los archivos aparecerán aquí en cuanto se añadan.',
  },
  failed: 'No se ha podido abrir la carpeta',
  backToTop: 'Volver al inicio',
};
