import type * as en from '../en/downloads';
import { counted, formatCount } from './format';

export const downloads: typeof en.downloads = {
  one: { original: 'Télécharger l’original', web: 'Télécharger en taille web' },
  saved: (name) => `${name} téléchargé`,
  notSaved: (name, cause) => `${name} n’a pas été téléchargé. ${cause}`,
  scope: 'Que télécharger\u00a0?',
  scopes: {
    everything: 'Tout',
    favourites: 'Favoris',
    selection: 'Sélection',
    section: 'Une section',
    picked: 'Cochés',
  },
  whichSection: 'Quelle section',
  quality: 'Taille',
  original: { label: 'Taille d’origine', use: 'Pleine qualité, à imprimer et à garder' },
  web: { label: 'Taille web', use: 'Pour le téléphone et le partage' },
  photosOnly: 'Photos uniquement',
  inFileName: {
    picked: 'cochés',
    favourites: 'favoris',
    selection: 'sélection',
    web: 'taille web',
  },
  numbered: (number, count) => `${number} sur ${count}`,
  start: 'Télécharger le ZIP',
  startPart: (count) => `En télécharger ${formatCount(count)} maintenant`,
  partName: (name, count, total) => `${count} sur ${total} - ${name}`,
  awaited: (count, web) =>
    `${web ? counted(count, 'photo') : counted(count, 'original', 'originaux')} ${count === 1 ? 'est' : 'sont'} encore en route.`,
  comeBack: {
    original: 'Revenez plus tard pour tout avoir, ou choisissez la taille web dès maintenant.',
    web: 'Revenez plus tard pour tout avoir.',
  },
  notWhole: 'Ce ZIP ne contient que le reste.',
  cancel: 'Annuler le téléchargement',
  cancelled: 'Téléchargement annulé.',
  keepBrowsing: 'Continuer la visite',
  progress: ({ part, whole }) => `${part} sur ${whole}`,
  leftOut:
    'Certains fichiers demandent une page plus récente et ne sont pas dans ce téléchargement.',
  stillTrying: 'Le téléchargement reprendra tout seul.',
  incomplete: 'Ce qui a été enregistré est incomplet\u00a0: supprimez-le.',
  someGone: (count) =>
    `L’expéditeur a retiré ${counted(count, 'fichier')}. Ce ZIP contient le reste.`,
  nothingLeft: 'L’expéditeur a retiré ces fichiers.',
  stages: {
    waiting: { title: 'Téléchargement annulé' },
    running: {
      title: 'Téléchargement en cours',
      description: 'Gardez cette page ouverte jusqu’à la fin.',
    },
    saved: {
      title: 'Téléchargement terminé',
      description: 'Tout vous attend dans vos téléchargements.',
    },
    failed: { title: 'Le téléchargement n’a pas abouti' },
  },
  parts: (count) => ({
    title: `Télécharger en ${count} parties`,
    description:
      'Ce navigateur ne peut pas enregistrer un ZIP aussi lourd. Enregistrez les parties une à une.',
  }),
  partActions: {
    waiting: 'Enregistrer',
    running: 'Annuler',
    saved: 'Refaire',
    failed: 'Réessayer',
  },
  picking: {
    start: 'Cocher',
    change: 'Modifier les coches',
    hint: 'Touchez pour cocher',
    count: (count) => counted(count, 'coché'),
  },
  roll: {
    saveAll: (count) => `En enregistrer ${formatCount(count)} dans Photos`,
    saveRest: (count) => `En enregistrer encore ${formatCount(count)} dans Photos`,
    savedBefore: (count, total) => `${counted(count, 'déjà enregistré')} sur ${formatCount(total)}`,
    afresh: 'Recommencer',
    leftOut: (count) =>
      `Ce téléphone ne peut pas mettre ${counted(count, 'fichier')} dans Photos. Le ZIP contient tout.`,
    how: 'Touchez le bouton, puis choisissez «\u00a0Enregistrer\u00a0» ou votre app de photos.',
    range: (first, last, total) => `${first < last ? `${first} à ${last}` : last} sur ${total}`,
    saveThese: (count) => (count === 1 ? 'Enregistrer' : `Enregistrer ces ${count} fichiers`),
    step: (step, steps) => `Étape ${step} sur ${steps}. Vous pourrez reprendre ici plus tard.`,
    finished: (count) => counted(count, 'fichier enregistré', 'fichiers enregistrés'),
    whereTheyAre:
      'Regardez dans votre app de photos. Elle les classe parfois au jour de la prise de vue.',
  },
  photos: {
    title: 'Enregistrer sur le téléphone',
    body: 'Touchez «\u00a0Enregistrer dans Photos\u00a0», puis choisissez «\u00a0Enregistrer\u00a0» ou votre app de photos.',
    save: 'Enregistrer dans Photos',
    asFile: 'Télécharger le fichier',
    refused: 'Ce téléphone ne l’a pas accepté. Téléchargez plutôt le fichier.',
  },
  inApp: {
    title: 'Télécharger dans votre navigateur',
    body: 'Cette page est ouverte dans une autre app, qui n’enregistre peut-être pas les fichiers. Son menu permet aussi de l’ouvrir dans votre navigateur.',
    open: 'Ouvrir dans le navigateur',
    copy: 'Copier le lien',
    copied: 'Lien copié. Collez-le dans votre navigateur.',
    notCopied: 'Le lien n’a pas pu être copié. Passez par le menu de cette app.',
    stay: 'Essayer ici quand même',
  },
};
