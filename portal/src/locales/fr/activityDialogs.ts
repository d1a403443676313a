import { capitalised } from '../capitalised';
import type * as en from '../en/activityDialogs';
import { counted, formatCount } from './format';

export const tools: typeof en.tools = { more: 'Plus' };

export const identity: typeof en.identity = {
  open: 'Votre nom et votre e-mail',
  title: 'Qui choisit\u00a0?',
  body: 'Votre photographe voit ce nom à côté de vos favoris et de vos commentaires. Les autres visiteurs n’en voient rien.',
  shared: {
    title: 'Qui donne son avis\u00a0?',
    body: 'Votre photographe et toutes les personnes qui ont ce lien voient ce nom à côté de vos commentaires.',
  },
  together:
    'Votre photographe voit ce nom sur tout ce que vous faites, et les personnes qui choisissent avec vous le voient sur vos choix.',
  name: 'Votre nom',
  nameHint: 'Ce n’est pas vous\u00a0? Saisissez ici votre propre nom.',
  same: {
    title: (name) => `Êtes-vous ${name}\u00a0?`,
    body: (name) =>
      `Chaque personne a ses propres favoris et commentaires, et ${name} garde les siens.`,
    yes: 'Oui, changer mon nom',
    no: 'Non, ce n’est pas moi',
    unsent: (name) =>
      `Des modifications faites par ${name} attendent encore d’être envoyées. Réessayez dans un instant.`,
  },
  email: 'E-mail (facultatif)',
  emailHint: 'Confirmez-le avec un code pour retrouver vos choix sur tous vos appareils.',
  confirmed: (email) => `Avec ${email}, vous retrouvez vos choix sur tous vos appareils.`,
  submit: 'Continuer',
  codeTitle: 'Consultez vos e-mails',
};

export const emptyFilter: typeof en.emptyFilter = {
  favourites: {
    title: 'Pas encore de favoris',
    body: 'Touchez le cœur des photos que vous aimez.',
  },
  comments: {
    title: 'Pas encore de commentaires',
    body: 'Ouvrez une photo pour la commenter.',
  },
  hidden: { title: 'Rien n’est masqué', body: 'Ouvrez une photo pour la masquer aux invités.' },
  showAll: 'Voir toutes les photos',
};

export const comments: typeof en.comments = {
  thread: 'Commentaires sur cette photo',
  none: 'Demandez une retouche, ou dites ce qui vous plaît.',
  readers: {
    private: 'Visible uniquement par votre photographe.',
    shared: 'Visible par toutes les personnes qui ont ce lien.',
  },
  author: (name) => (name === null ? 'Vous' : name || 'Quelqu’un'),
  private: 'Privé',
  unread: 'Nouveau',
  edited: 'modifié',
  waiting: 'En attente d’envoi',
  unreadable: 'Ce commentaire est illisible.',
  write: 'Votre commentaire',
  send: 'Envoyer',
  edit: 'Modifier',
  editing: 'Modifier votre commentaire',
  save: 'Enregistrer',
  cancel: 'Annuler',
  delete: 'Supprimer',
  deleted: 'Commentaire supprimé',
  undo: 'Annuler',
  replied: (studio) => `${capitalised(studio)} a répondu à votre commentaire.`,
  commented: (name) => `${capitalised(name)} a commenté une photo.`,
  view: 'Voir',
  left: (count) =>
    count >= 0
      ? `Encore ${counted(count, 'caractère')}`
      : `${counted(-count, 'caractère')} de trop`,
};

export const selection: typeof en.selection = {
  reviewTitle: 'Vérifiez votre sélection',
  reviewBody: 'Voici vos favoris. Décochez les photos que vous préférez laisser de côté.',
  addMore: (count) => `Choisissez encore ${counted(count, 'photo')} pour envoyer votre sélection.`,
  takeOut: (count, most) =>
    `Vous pouvez en envoyer jusqu’à ${formatCount(most)}. Retirez ${counted(count, 'photo')}.`,
  changes: (added, removed) =>
    `Depuis votre dernière sélection\u00a0: ${counted(added, 'ajoutée')}, ${counted(removed, 'retirée')}.`,
  note: 'Message (facultatif)',
  confirm: (count) => `Envoyer ${counted(count, 'photo')}`,
  reopened: 'Votre sélection a été rouverte. Vous pouvez la modifier et la renvoyer.',
  enlarge: (name) => `Voir ${name}`,
  keepChoosing: 'Continuer à choisir',
  final: 'Une fois envoyée, elle ne peut être rouverte que par votre photographe.',
  sentBody: (count, date) =>
    `${counted(count, 'photo envoyée', 'photos envoyées')} le ${date}. Pour changer d’avis, demandez à votre photographe de rouvrir votre sélection.`,
  gone: (count) =>
    `${counted(count, 'photo')} de votre sélection ${count === 1 ? 'n’est' : 'ne sont'} plus dans la galerie.`,
  waitingBody:
    'Elle est enregistrée sur cet appareil et partira dès que le serveur sera joignable.',
};

export const preview: typeof en.preview = {
  label: 'Aperçu',
  silent: 'Rien n’est enregistré ici.',
  asClientLabel: 'Vue client',
  recorded: 'Vos actions comptent et sont notifiées.',
  asClient: 'Vue client',
};
