import type * as en from '../en/activity';
import { formatCount } from './format';

export const activity: typeof en.activity = {
  heart: 'Favorita',
  filters: {
    label: 'Mostrar',
    all: 'Todas',
    updated: 'Actualizadas',
    favourites: 'Favoritas',
    comments: 'Comentarios',
    hidden: 'Ocultas',
  },
  comments: {
    open: (count) => (count > 0 ? `Comentarios, ${formatCount(count)}` : 'Comentarios'),
    unread: ', hay nuevos',
  },
  selection: {
    bar: 'Tu selección',
    chosen: (most, count) =>
      most ? ` de ${formatCount(most)} elegidas` : count === 1 ? ' elegida' : ' elegidas',
    over: (extra) => ` elegidas, ${formatCount(extra)} de más`,
    review: 'Revisar',
    send: 'Enviar selección',
    sent: 'Selección enviada',
    waiting: 'Pendiente de envío',
    view: 'Ver',
  },
  unsent: 'Guardado en este dispositivo. Se enviará cuando vuelvas a tener conexión.',
  heldUp: (cause) => `Guardado en este dispositivo para enviarlo más tarde. ${cause}`,
};
