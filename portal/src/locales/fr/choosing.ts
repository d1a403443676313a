import type * as en from '../en/choosing';
import { counted, formatCount, formatDay, formatList, formatShortDay } from './format';

const person = (name: string): string => name || 'quelqu’un d’autre';

export const lists: typeof en.lists = {
  name: (name) => name || 'Sélection',
  title: 'Vos listes',
  body: 'Choisissez une liste, puis cochez les photos à y mettre.',
  change: 'Changer de liste',
  together: 'À plusieurs',
  shared: 'Les personnes qui la partagent voient vos choix et votre nom.',
  due: (day) => `Pour le ${formatDay(day)}`,
  dueInShort: (day) => `pour le ${formatShortDay(day)}`,
  limits({ selectionMin: least, selectionMax: most }) {
    if (!most) return least ? `Au moins ${formatCount(least)}` : '';
    if (!least) return `Jusqu’à ${formatCount(most)}`;
    return least === most
      ? `Exactement ${formatCount(most)}`
      : `De ${formatCount(least)} à ${formatCount(most)}`;
  },
  chosen: (count) => counted(count, 'choisie'),
  sent: 'Envoyée',
  pick: (list) => `Choisir pour ${list}`,
  pickedBy: (names) =>
    `Choisie par ${formatList(names.map((name) => (name === null ? 'vous' : person(name))))}`,
  tookOut: (name) => `Vous avez retiré une photo choisie par ${person(name)}.`,
  undo: 'Annuler',
  reviewTitle: (list) => `Vérifiez «\u00a0${list}\u00a0»`,
  sentTitle: (list) => `Liste «\u00a0${list}\u00a0» envoyée`,
  reviewBody: 'Les photos cochées seront envoyées.',
  reviewTogether:
    'Voici les choix de tout le monde. Les photos cochées seront envoyées en votre nom à tous.',
  empty: 'Cochez les photos à mettre dans cette liste.',
  sharedNote: 'Visible par les personnes qui partagent cette liste.',
  addFavourites: (count) => `Ajouter ${counted(count, 'favori')}`,
};

export const finding: typeof en.finding = {
  title: 'Chercher et comparer',
  body: 'Cochez deux à quatre photos pour les comparer.',
  name: 'Nom du fichier',
  found: (count) => (count > 0 ? counted(count, 'photo') : 'Aucune photo ne porte ce nom.'),
  first: (shown, count) =>
    `Les ${formatCount(shown)} premières sur ${formatCount(count)}. Saisissez un nom pour en trouver une autre.`,
  full: 'Vous pouvez comparer jusqu’à quatre photos.',
  compare: (count) => (count > 1 ? `Comparer ${count} photos` : 'Comparer'),
  startAgain: 'Recommencer',
  comparing: 'Côte à côte',
};

export const mails: typeof en.mails = {
  stopped: {
    title: 'Vous ne recevrez plus ces e-mails',
    body: 'Les réponses, nouvelles versions et échéances de ce studio restent visibles dans votre galerie.',
    action: 'Les réactiver',
  },
  resumed: {
    title: 'Ces e-mails sont réactivés',
    body: 'Nous vous signalerons les réponses, les nouvelles versions et les listes à rendre.',
    action: 'Les désactiver',
  },
  failed: 'Rien n’a changé pour vos e-mails',
};
