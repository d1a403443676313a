import type * as en from '../en/activity';
import { formatCount } from './format';

export const activity: typeof en.activity = {
  heart: 'Favorit',
  filters: {
    label: 'Anzeigen',
    all: 'Alle',
    updated: 'Neu',
    favourites: 'Favoriten',
    comments: 'Kommentare',
    hidden: 'Ausgeblendet',
  },
  comments: {
    open: (count) => (count > 0 ? `Kommentare, ${formatCount(count)}` : 'Kommentare'),
    unread: ', darunter neue',
  },
  selection: {
    bar: 'Ihre Auswahl',
    chosen: (most) => (most ? ` von ${formatCount(most)} gewählt` : ' gewählt'),
    over: (extra) => ` gewählt, ${formatCount(extra)} zu viel`,
    review: 'Prüfen',
    send: 'Auswahl senden',
    sent: 'Auswahl gesendet',
    waiting: 'Wird noch gesendet',
    view: 'Ansehen',
  },
  unsent: 'Auf diesem Gerät gespeichert. Wird gesendet, sobald Sie wieder online sind.',
  heldUp: (cause) => `Auf diesem Gerät gespeichert, wird später gesendet. ${cause}`,
};
