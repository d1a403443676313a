import type * as en from '../en/downloads';
import { counted, formatCount } from './format';

export const downloads: typeof en.downloads = {
  one: { original: 'Descargar original', web: 'Descargar en tamaño web' },
  saved: (name) => `Se ha descargado ${name}`,
  notSaved: (name, cause) => `No se ha descargado ${name}. ${cause}`,
  scope: 'Qué descargar',
  scopes: { everything: 'Todo', favourites: 'Favoritas', selection: 'Selección' },
  quality: 'Tamaño',
  original: { label: 'Tamaño original', use: 'Máxima calidad, para imprimir y guardar' },
  web: { label: 'Tamaño web', use: 'Para el teléfono y para compartir' },
  photosOnly: 'Solo fotos',
  inFileName: { favourites: 'favoritas', selection: 'selección', web: 'tamaño web' },
  numbered: (number, count) => `${number} de ${count}`,
  start: 'Descargar ZIP',
  startPart: (count) => `Descargar ${formatCount(count)} ahora`,
  partName: (name, count, total) => `${count} de ${total} - ${name}`,
  awaited: (count, web) =>
    `${web ? counted(count, 'foto') : counted(count, 'original', 'originales')} aún ${count === 1 ? 'está' : 'están'} en camino.`,
  comeBack: {
    original: 'Vuelve más tarde para tenerlo todo, o elige ahora el tamaño web.',
    web: 'Vuelve más tarde para tenerlo todo.',
  },
  notWhole: 'Este ZIP solo incluye el resto.',
  cancel: 'Cancelar descarga',
  cancelled: 'Descarga cancelada.',
  keepBrowsing: 'Seguir mirando',
  progress: ({ part, whole }) => `${part} de ${whole}`,
  leftOut: 'Algunos archivos necesitan una página más reciente y no van en esta descarga.',
  stillTrying: 'La descarga continuará sola.',
  incomplete: 'Lo que se haya guardado está incompleto, así que bórralo.',
  someGone: (count) =>
    `El remitente ha retirado ${counted(count, 'archivo')}. Este ZIP incluye el resto.`,
  nothingLeft: 'El remitente ha retirado estos archivos.',
  stages: {
    waiting: { title: 'Descarga cancelada' },
    running: { title: 'Descargando', description: 'Deja esta página abierta hasta que termine.' },
    saved: { title: 'Descarga completada', description: 'Lo encontrarás en tus descargas.' },
    failed: { title: 'La descarga no ha terminado' },
  },
  parts: (count) => ({
    title: `Descargar en ${count} partes`,
    description: 'Este navegador no puede guardar un ZIP tan grande. Guarda las partes una a una.',
  }),
  partActions: { waiting: 'Guardar', running: 'Cancelar', saved: 'Repetir', failed: 'Reintentar' },
  photos: {
    title: 'Guardar el original',
    body: 'Toca «Guardar en Fotos» y elige «Guardar» o tu app de fotos.',
    save: 'Guardar en Fotos',
    asFile: 'Descargar como archivo',
    refused: 'Este teléfono no lo ha aceptado. Descárgalo como archivo.',
  },
  inApp: {
    title: 'Descarga en tu navegador',
    body: 'Esta página está abierta dentro de otra app, que quizá no guarde archivos. También puedes abrirla en tu navegador desde el menú de esa app.',
    open: 'Abrir en el navegador',
    copy: 'Copiar enlace',
    copied: 'Enlace copiado. Pégalo en tu navegador.',
    notCopied: 'No se ha podido copiar el enlace. Usa el menú de esta app.',
    stay: 'Probar aquí de todos modos',
  },
};
