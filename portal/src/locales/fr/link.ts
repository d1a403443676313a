import type * as en from '../en/link';

export const link: typeof en.link = {
  passcode: {
    title: 'Saisissez le code d’accès',
    body: 'Ce lien est privé. La personne qui vous l’a envoyé peut vous donner le code d’accès.',
    label: 'Code d’accès',
    submit: 'Ouvrir',
  },
  recipient: {
    title: 'Confirmez votre e-mail',
    body: 'Seuls les destinataires de ce lien peuvent l’ouvrir.',
  },
  signer: {
    title: 'Confirmez votre e-mail',
    body: 'Un document attend votre signature. Confirmez d’abord que c’est bien vous.',
  },
  email: {
    label: 'Adresse e-mail',
    submit: 'Recevoir un code',
  },
  code: {
    label: 'Code à 6 chiffres',
    sentTo: (email) => `Envoyé à ${email}`,
    resend: 'Renvoyer un code',
    resent: 'Un nouveau code est en route.',
    changeAddress: 'Changer d’adresse',
  },
  incomplete: {
    title: 'Ce lien est incomplet',
    body: 'Il manque la fin, sans laquelle il ne s’ouvre pas. Copiez le lien entier depuis le message et collez-le ici.',
    label: 'Lien entier',
    submit: 'Ouvrir le lien',
    stillIncomplete: 'Ce lien est incomplet lui aussi. Demandez qu’on vous le renvoie.',
  },
  insecure: {
    title: 'Cette page demande une connexion sécurisée',
    body: 'Les fichiers sont déchiffrés sur votre appareil, ce que les navigateurs ne permettent qu’à une adresse en https.',
  },
  expired: {
    title: 'Ce lien a expiré',
    body: 'Demandez à la personne qui vous l’a envoyé de le prolonger ou d’en créer un nouveau.',
  },
  moreTime: {
    offer: 'Vous en avez encore besoin\u00a0? Demandez un délai, l’expéditeur le saura aussitôt.',
    ask: 'Demander un délai',
    asked: {
      title: 'L’expéditeur est prévenu',
      body: 'Gardez ce lien. Il a expiré, mais s’ouvrira de nouveau dès qu’il sera prolongé.',
    },
    notYet: 'Le lien n’a pas encore été prolongé.',
  },
  revoked: {
    title: 'Ce lien a été désactivé',
    body: 'Demandez-en un nouveau à la personne qui vous l’a envoyé.',
  },
  paused: {
    title: 'Ce lien est en pause',
    body: 'Il fonctionnera de nouveau dès que l’expéditeur le réactivera.',
  },
  unpublished: {
    title: 'Cette galerie n’est pas en ligne',
    body: 'Le même lien fonctionnera de nouveau dès qu’elle sera publiée.',
  },
  unknown: {
    title: 'Ce lien ne fonctionne pas',
    body: 'Vérifiez qu’il a été copié en entier, ou demandez-en un nouveau.',
  },
  empty: {
    title: 'Il n’y a plus rien ici',
    body: 'Le contenu de ce lien a été retiré. Contactez la personne qui vous l’a envoyé.',
  },
  closed: {
    title: 'Cette demande est close.',
    body: 'S’il vous reste des fichiers à envoyer, demandez un nouveau lien.',
  },
  askSender: 'Si cela vous surprend, contactez la personne qui vous a envoyé le lien.',
  failed: 'Ce lien ne s’est pas ouvert',
};
