import type * as en from '../en/viewer';
import { formatCount } from './format';

export const viewer: typeof en.viewer = {
  title: 'Visor',
  position: (at, count) => `${formatCount(at)} de ${formatCount(count)}`,
  previous: 'Anterior',
  next: 'Siguiente',
  zoomIn: 'Ampliar',
  zoomOut: 'Reducir',
  play: 'Iniciar presentación',
  pause: 'Pausar presentación',
  audio: { play: 'Reproducir', pause: 'Pausa', position: 'Posición' },
  comments: 'Comentarios',
  hideComments: 'Ocultar comentarios',
  failed: 'No se ha podido abrir el archivo',
  noPreview: 'Este archivo no tiene vista previa',
  cannotPlay: 'Este navegador no puede reproducir el archivo',
  tooLarge: 'El archivo es demasiado grande para verlo aquí',
  downloadInstead: 'Descárgalo para abrirlo en otra app.',
  askForCopy: 'Las descargas están desactivadas en este enlace. Pide una copia al remitente.',
};
