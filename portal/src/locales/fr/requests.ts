import { capitalised } from '../capitalised';
import type * as en from '../en/requests';
import { counted, formatCount, formatDate, formatPercent } from './format';

const CHOOSE_AGAIN = 'Choisissez-le de nouveau pour continuer';

export const requests: typeof en.requests = {
  asking: (sender) => `${capitalised(sender)} vous demande des fichiers`,
  closes: (time) => `Ouvert jusqu’au ${formatDate(time)}`,
  closed: 'Cette demande est close.',
  moreTime:
    'Il vous reste des fichiers à envoyer\u00a0? Demandez un délai, l’expéditeur le saura aussitôt.',
  didNotOpen: 'Cette demande ne s’est pas ouverte',
  closedBody: (sender) =>
    `S’il vous reste des fichiers à envoyer, demandez un nouveau lien à ${sender}.`,
  drop: 'Déposez ici vos fichiers ou dossiers',
  add: 'Ajoutez vos fichiers',
  privacy: (sender) =>
    `Ils sont chiffrés sur cet appareil, en pleine qualité, et ne peuvent être ouverts que par ${sender}.`,
  chooseFiles: 'Choisir des fichiers',
  chooseFolder: 'Choisir un dossier',
  nothing: 'Il n’y a là aucun fichier à envoyer.',
  repeated: (count) => `Vous avez déjà ajouté ${count === 1 ? 'ce fichier' : 'ces fichiers'}.`,
  interrupted: (count) =>
    `La page s’est actualisée alors qu’il restait ${counted(count, 'fichier')} à envoyer. Choisissez de nouveau les mêmes fichiers ou le même dossier\u00a0: seul ce qui manque sera envoyé.`,
  namesakes: {
    title: (count) =>
      count === 1 ? 'Est-ce le même fichier\u00a0?' : 'S’agit-il des mêmes fichiers\u00a0?',
    body: (name, count) =>
      count === 1
        ? `${name} porte le nom d’un fichier dont l’envoi a été interrompu, mais ne lui correspond pas.`
        : `${name} et ${counted(count - 1, 'autre')} portent le nom de fichiers dont l’envoi a été interrompu, mais ne leur correspondent pas.`,
    add: () => 'Envoyer en plus',
    replace: (count) => (count === 1 ? 'Envoyer à sa place' : 'Envoyer à leur place'),
  },
  previewing: 'Ceci est un aperçu. Activez «\u00a0Vue client\u00a0» pour envoyer des fichiers.',
  noRoom: (sender) =>
    `Désolés, ${sender} n’a plus de place pour le moment. Nous le lui avons signalé. Gardez cette page ouverte\u00a0: l’envoi reprendra dès que possible.`,
  name: {
    title: 'De la part de qui\u00a0?',
    body: (sender) => `${capitalised(sender)} verra ce nom à côté de vos fichiers.`,
    label: 'Votre nom',
    submit: (count) => `Envoyer ${counted(count, 'fichier')}`,
  },
  batch: 'Vos fichiers',
  headline(phase, { done, files, cancelled }) {
    if (phase === 'uploading') return `Envoi de ${formatCount(done + 1)} sur ${formatCount(files)}`;
    if (phase === 'done') return counted(done, 'fichier envoyé', 'fichiers envoyés');
    if (phase === 'stopped')
      return `Envoi arrêté. ${counted(done, 'envoyé')}, ${counted(cancelled, 'annulé')}.`;
    if (phase === 'appTooOld') return 'Actualisez la page pour continuer';
    if (phase === 'offline') return 'Vous êtes hors ligne';
    return `${counted(done, 'envoyé')} sur ${formatCount(files)}`;
  },
  thanks: (sender) => `Nous avons prévenu ${sender}. Merci\u00a0!`,
  share: ({ part, whole }) => `${part} sur ${whole}`,
  speed: (bytes) => `${bytes}/s`,
  left: (time) => `encore ${time}`,
  standstill: 'L’envoi n’avance plus, nous réessayons',
  finishing: 'Presque fini…',
  progress: 'Progression de l’envoi',
  stop: 'Arrêter',
  stopTitle: 'Arrêter l’envoi\u00a0?',
  stopBody: (count) =>
    `${counted(count, 'fichier ne sera pas envoyé', 'fichiers ne seront pas envoyés')}. Ce qui est déjà arrivé est conservé.`,
  keepSending: 'Continuer l’envoi',
  retry: 'Réessayer',
  retryFile: (name) => `Réessayer ${name}`,
  retryAll: 'Tout réessayer',
  cancelFile: (name) => `Annuler ${name}`,
  andMore: (count) => `et ${counted(count, 'autre')}`,
  status: { waiting: 'En attente', done: 'Envoyé', cancelled: 'Annulé' },
  sending: (percent, size) => `${formatPercent(percent)} de ${size}`,
  stalled: (percent) => (percent > 0 ? `Bloqué à ${formatPercent(percent)}` : 'Bloqué'),
  causes: {
    no_answer: 'le serveur ne répond pas',
    connection: 'connexion perdue',
    intercepted: 'ce Wi-Fi demande une identification',
    blocked: 'accès au serveur refusé en chemin',
    unavailable: 'serveur indisponible',
    bad_reply: 'réponse du serveur illisible',
    proxy_limit: 'Le serveur n’est pas réglé pour des envois aussi lourds',
    server: 'un problème de notre côté',
    server_full: 'un problème de notre côté',
    original_awaited: 'fichier illisible',
    offline: 'plus de connexion',
    unreadable: 'fichier illisible',
    missing: `Déplacé ou supprimé. ${CHOOSE_AGAIN}`,
    changed: `Modifié entre-temps. ${CHOOSE_AGAIN}`,
    lost: CHOOSE_AGAIN,
    not_allowed: CHOOSE_AGAIN,
    storage_full: 'Pas de place pour le moment',
    file_too_large: 'Trop lourd pour être envoyé ici',
    request_full: 'Cette demande ne peut plus rien recevoir',
    request_closed: 'Non envoyé',
    folder_gone: 'Non envoyé',
    no_access: 'Ce lien ne fonctionne plus',
    refused: 'Ce fichier n’a pas été accepté',
  },
};
