import type * as en from '../en/viewer';
import { formatCount } from './format';

export const viewer: typeof en.viewer = {
  title: 'Visionneuse',
  position: (at, count) => `${formatCount(at)} sur ${formatCount(count)}`,
  previous: 'Précédent',
  next: 'Suivant',
  zoomIn: 'Agrandir',
  zoomOut: 'Réduire',
  play: 'Lancer le diaporama',
  pause: 'Mettre le diaporama en pause',
  audio: { play: 'Lecture', pause: 'Pause', position: 'Position' },
  comments: 'Commentaires',
  hideComments: 'Masquer les commentaires',
  failed: 'Ce fichier ne s’est pas ouvert',
  noPreview: 'Pas d’aperçu pour ce fichier',
  cannotPlay: 'Ce navigateur ne peut pas lire ce fichier',
  tooLarge: 'Ce fichier est trop lourd pour s’afficher ici',
  downloadInstead: 'Téléchargez-le pour l’ouvrir dans une autre app.',
  askForCopy:
    'Les téléchargements sont désactivés pour ce lien\u00a0: demandez une copie à l’expéditeur.',
};
