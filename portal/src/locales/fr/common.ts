import type * as en from '../en/common';

export const common: typeof en.common = {
  product: 'Glassine',
  unnamedSender: 'votre photographe',
  close: 'Fermer',
  cancel: 'Annuler',
  done: 'Terminé',
  back: 'Retour',
  continue: 'Continuer',
  tryAgain: 'Réessayer',
  loading: 'Chargement',
  encrypted: 'Chiffré de bout en bout',
  deliveredWith: 'Envoyé avec Glassine',
  offlineTitle: 'Vous êtes hors ligne',
  offlineBody: 'Vérifiez votre connexion, puis réessayez.',
  notLoadedTitle: 'Une partie de la page ne s’est pas chargée',
  reload: 'Actualiser',
  outOfDate: 'Cette page n’est plus à jour. Actualisez-la pour continuer.',
  damaged:
    'Impossible de déchiffrer ce contenu. Il est peut-être endommagé\u00a0: parlez-en à l’expéditeur.',
  unexpected: 'Un problème est survenu. Merci de réessayer.',
};
