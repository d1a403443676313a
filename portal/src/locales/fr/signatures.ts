import { capitalised } from '../capitalised';
import type * as en from '../en/signatures';
import { counted, formatDate, formatZonedTime } from './format';

export const signatures: typeof en.signatures = {
  from: (sender, expiresAt) => `Envoyé par ${sender} · à signer d’ici le ${formatDate(expiresAt)}`,
  signingAs: (role) => `Vous signez comme ${role}`,
  downloadOriginal: 'Télécharger l’original',
  downloadSigned: 'Télécharger la copie signée',
  inFileName: 'signé',
  saved: (name) => `${name} enregistré`,
  failed: 'Ce document ne s’est pas ouvert',
  kinds: {
    signature: 'Signature',
    initials: 'Paraphe',
    name: 'Nom',
    date: 'Date',
    text: 'Texte',
    checkbox: 'Case',
  },
  field: {
    signHere: 'Signez ici',
    optional: (name) => `${name} (facultatif)`,
  },
  bar: {
    label: 'Signature',
    read: 'Lisez le document, puis signez-le.',
    left: (count) => `${counted(count, 'champ')} à remplir`,
    ready: 'Il ne reste qu’à signer',
    awaitsTurn: 'Une autre personne signe d’abord. Nous vous écrirons quand ce sera votre tour.',
    start: 'Commencer',
    next: 'Champ suivant',
    fill: { signature: 'Signer ici', initials: 'Parapher', checkbox: 'Cocher la case' },
    fillIn: 'Remplir',
    sign: 'Signer',
    decline: 'Refuser',
  },
  hand: {
    title: 'Votre signature',
    name: 'Prénom et nom',
    initials: 'Vos initiales',
    method: 'Mode de signature',
    draw: 'Dessiner',
    type: 'Saisir',
    pad: 'Dessinez votre signature ici',
    clear: 'Effacer',
    nothingDrawn: 'Dessinez votre signature, ou choisissez «\u00a0Saisir\u00a0».',
    use: 'Utiliser cette signature',
  },
  answers: {
    title: 'Vos réponses',
    from: (name = 'l’expéditeur') => `Rempli par ${name}`,
    unlabelled: (kind, number, page) => `${kind} ${number}, page ${page}`,
    states: { ticked: 'Cochée', unticked: 'Non cochée', signed: 'Signé', empty: 'Laissé vide' },
  },
  finish: {
    title: 'Signer ce document',
    change: 'Modifier',
    consent: 'J’accepte de signer électroniquement',
    consentDetail:
      'Cela vaut ma signature manuscrite, pour ce document uniquement. Je peux aussi demander une version papier à l’expéditeur, ou refuser.',
    consentNeeded: 'Cochez la case pour accepter de signer électroniquement.',
    recorded:
      'Votre adresse e-mail, votre adresse IP, votre navigateur et l’heure figurent sur le certificat remis à chaque signataire.',
    recordedInPerson:
      'L’heure figure sur le certificat, ainsi que l’adresse et la photo si vous les avez fournies.',
    submit: 'Signer le document',
  },
  decline: {
    title: 'Refuser de signer\u00a0?',
    body: (sender) =>
      `La demande prendra fin pour tout le monde, et nous préviendrons ${sender}. Ce choix est définitif.`,
    inPerson: 'Tout ce que vous avez rempli sera effacé.',
    reason: 'Motif (facultatif)',
    reasonHint: 'Chiffré, comme le document.',
    submit: 'Refuser de signer',
  },
  preview: {
    title: 'Ceci est un aperçu',
    body: 'Ce navigateur est reconnu comme celui de l’expéditeur\u00a0: rien n’y est enregistré. Si la personne qui doit signer l’utilise, elle peut continuer.',
    carryOn: 'Continuer comme signataire',
  },
  overtaken: {
    title: 'Une autre personne vient de signer',
    body: 'Ses réponses figurent maintenant sur la page. Les vôtres sont conservées, et vous n’avez pas encore signé.',
    carryOn: 'Lire ses réponses',
  },
  outcome: {
    signed: {
      title: 'C’est signé',
      body: (title) => `Le document «\u00a0${title}\u00a0» est complet. Gardez-en une copie.`,
    },
    waiting: {
      title: 'Vous avez signé',
      body: (others) =>
        `${others === 1 ? 'Une personne doit' : `${others} personnes doivent`} encore signer. Nous vous écrirons quand votre copie signée sera disponible sur ce lien.`,
    },
    declined: {
      title: 'Vous avez refusé de signer',
      body: (sender) => `Nous avons prévenu ${sender}.`,
    },
    alreadySigned: {
      title: 'Déjà signé',
      notice:
        'Vous aviez déjà signé, peut-être dans un autre navigateur. Ces réponses-là font foi, et rien de cette page n’a été utilisé.',
    },
    alreadyDeclined: {
      title: 'Déjà refusé',
      notice:
        'Vous aviez déjà refusé, peut-être dans un autre navigateur. Rien de cette page n’a été utilisé.',
    },
    declinedByAnother: {
      title: 'Cette demande a pris fin',
      body: 'Une autre personne a refusé de signer\u00a0: la demande ne peut pas aboutir.',
    },
    expired: {
      title: 'Cette demande a expiré',
      body: (sender) => `Demandez à ${sender} de vous la renvoyer.`,
    },
    timeAsked: 'Cette demande a expiré. Si elle vous est renvoyée, vous recevrez un nouveau lien.',
    cancelled: {
      title: 'Cette demande a été annulée',
      body: (sender) =>
        `${capitalised(sender)} n’a plus besoin de votre signature sur ce document.`,
    },
    invalid: {
      title: 'Cette demande a pris fin',
      body: (sender) =>
        `Une signature n’a pas passé la vérification de l’expéditeur. Demandez un nouvel envoi à ${sender}.`,
    },
    verify: 'Vérifier un PDF signé',
  },
  verify: {
    title: 'Vérifier un PDF signé',
    body: 'Déposez un PDF signé avec Glassine pour savoir qui l’a signé et s’il a changé depuis.',
    privacy: 'Il est vérifié sur cet appareil, sans jamais être envoyé.',
    choose: 'Choisir un PDF',
    another: 'Vérifier un autre PDF',
    downloadAsSigned: 'Télécharger la version signée',
    downloadAsReceived: 'Télécharger la version reçue',
    genuine: {
      title: 'C’est bien le document signé',
      body: 'Rien n’y a changé depuis sa signature.',
    },
    genuineInPerson: {
      title: 'C’est bien le document reçu',
      body: 'Selon l’expéditeur, il a été signé en personne sur son appareil. Ce serveur atteste seulement ce qu’il a reçu, et quand. Il n’a pas assisté à la signature ni vérifié qui a signé.',
    },
    provisional: {
      title: 'Cette copie est provisoire',
      body: 'Sans récépissé, rien de son contenu ne peut être attesté. Demandez la copie définitive à l’expéditeur.',
    },
    altered: {
      title: 'Ce PDF a été modifié',
      body: 'Ses signatures sont authentiques, mais ce n’est pas le fichier qui a été signé. Ne vous fiez pas à ses pages.',
    },
    alteredInPerson: {
      title: 'Ce PDF a été modifié',
      body: 'Ce n’est pas le document que ce serveur a reçu de l’expéditeur. Ne vous fiez pas à ses pages.',
    },
    unproven: {
      title: 'Ces signatures ne sont pas valables',
      body: 'Elles ne correspondent pas au document contenu dans ce PDF, ou elles ont été altérées.',
    },
    unchecked: {
      title: 'Ce PDF ne peut pas encore être vérifié',
      unknownKey:
        'Ce serveur ne connaît pas la clé qui atteste ses signatures. Avant de vous y fier, vérifiez-le là où il a été signé ou interrogez l’expéditeur.',
      newerVersion:
        'Il provient d’une version plus récente de Glassine. Avant de vous y fier, actualisez cette page ou vérifiez-le là où il a été signé.',
      unfinished:
        'La vérification n’a pas abouti et ne permet aucune conclusion. Réessayez, ou utilisez un autre appareil ou une autre copie du fichier.',
    },
    again: 'Vérifier de nouveau',
    unsigned: {
      title: 'Aucune signature trouvée',
      body: 'Ce fichier n’a pas été signé avec Glassine, ou a perdu ses signatures lors d’une impression ou d’un nouvel export.',
    },
    signers: 'Signataires',
    sentBy: (email) => `Envoyé par ${email}`,
    signedAt: (time) => `Signé le ${formatZonedTime(time)}`,
    inPerson: {
      sender: (email) => `Déposé par ${email} comme signé en personne`,
      guardian: (minor) => `Parent ou responsable légal pour ${minor}`,
      address: (email) => (email ? `${email} (non vérifiée)` : 'Aucune adresse fournie'),
      signedAt: (time) => `Signé le ${formatZonedTime(time)}, selon l’appareil`,
      receivedAt: (time) => `Reçu par ce serveur le ${formatZonedTime(time)}`,
    },
    signatureOf: (name) => `Signature\u00a0: ${name}`,
  },
};
