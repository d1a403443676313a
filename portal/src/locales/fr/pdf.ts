import type * as en from '../en/pdf';

export const pdf: typeof en.pdf = {
  opening: 'Ouverture du document…',
  needsPassword: 'Ce PDF demande un mot de passe. Téléchargez-le pour l’ouvrir.',
  unreadable: 'Ce PDF ne peut pas s’afficher ici. Téléchargez-le pour l’ouvrir.',
  unreadablePage: 'Cette page ne peut pas s’afficher. Téléchargez le document pour la lire.',
  page: (number) => `Page ${number}`,
  position: (number, count) => `${number} sur ${count}`,
  box: (ticked, label) => `${label || 'Case'}\u00a0: ${ticked ? 'cochée' : 'non cochée'}`,
  signedBy: (name) => `Signé par ${name}`,
  zoomIn: 'Agrandir',
  zoomOut: 'Réduire',
};
