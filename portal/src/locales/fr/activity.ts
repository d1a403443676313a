import type * as en from '../en/activity';
import { formatCount } from './format';

export const activity: typeof en.activity = {
  heart: 'Favori',
  filters: {
    label: 'Afficher',
    all: 'Toutes',
    updated: 'Mises à jour',
    favourites: 'Favoris',
    comments: 'Commentaires',
    hidden: 'Masquées',
  },
  comments: {
    open: (count) => (count > 0 ? `Commentaires, ${formatCount(count)}` : 'Commentaires'),
    unread: ', dont de nouveaux',
  },
  selection: {
    bar: 'Votre sélection',
    chosen: (most, count) =>
      most ? ` sur ${formatCount(most)}` : count > 1 ? ' choisies' : ' choisie',
    over: (extra) => ` choisies, ${formatCount(extra)} de trop`,
    review: 'Vérifier',
    send: 'Envoyer',
    sent: 'Sélection envoyée',
    waiting: 'En attente d’envoi',
    view: 'Voir',
  },
  unsent: 'Enregistré sur cet appareil. L’envoi se fera dès votre retour en ligne.',
  heldUp: (cause) => `Enregistré sur cet appareil, l’envoi se fera plus tard. ${cause}`,
};
