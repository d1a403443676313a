import type * as en from '../en/pdf';

export const pdf: typeof en.pdf = {
  opening: 'Abriendo el documento…',
  needsPassword: 'Este PDF tiene contraseña. Descárgalo para abrirlo.',
  unreadable: 'Este PDF no se puede mostrar aquí. Descárgalo para abrirlo.',
  unreadablePage: 'Esta página no se puede mostrar. Descarga el documento para leerla.',
  page: (number) => `Página ${number}`,
  position: (number, count) => `${number} de ${count}`,
  box: (ticked, label) => `${label || 'Casilla'}: ${ticked ? 'marcada' : 'sin marcar'}`,
  signedBy: (name) => `Firmado por ${name}`,
  zoomIn: 'Ampliar',
  zoomOut: 'Reducir',
};
