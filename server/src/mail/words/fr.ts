import type { en } from './en';

export const fr: typeof en = {
  locale: 'fr',
  stop: 'Ne plus recevoir ces e-mails',
  linkIsFrom: (name) => `Ce lien vous est envoyé par ${name}.`,
  code: {
    subject: 'Votre code pour ouvrir le lien',
    heading: 'Confirmez que c’est bien vous',
    paragraphs: [
      'Saisissez ce code sur la page qui vous le demande. Il est valable une fois, pendant 10 minutes.',
    ],
    footnote: 'Si vous n’avez pas demandé de code, vous pouvez ignorer cet e-mail.',
  },
  gallery: {
    unnamedStudio: 'Votre photographe',
    news: 'Il y a du nouveau dans votre galerie',
    replied: (count) => `vous a laissé ${count === 1 ? 'une réponse' : `${count} réponses`}`,
    updated: (count) =>
      `a mis à jour ${count === 1 ? 'une photo' : `${count.toLocaleString('fr')} photos`}`,
    did: (studio, deeds) => `${studio} ${deeds.join(' et ')}`,
    due: 'Votre sélection est bientôt attendue',
    dueOn: (day) => `Rappel\u00a0: votre sélection est attendue pour le ${day}`,
    waiting: (studio, lists, day) =>
      `${studio} attend ${lists === 1 ? 'votre liste' : `vos ${lists} listes`} de photos pour le ${day}.`,
    findLink: (day) =>
      `Ouvrez le lien de son message, envoyé le ${day} ou après. Si vous ne le retrouvez pas, demandez-lui de vous le renvoyer.`,
    noLink:
      'Seul le lien ouvre vos photos. Nous ne le voyons jamais, et ne pouvons donc pas le mettre dans cet e-mail.',
  },
  noDocumentLink:
    'Seul le lien ouvre le document. Nous ne le voyons jamais, et ne pouvons donc pas le mettre dans cet e-mail.',
  signer: ({ name, address, sentOn, lastDay }) => ({
    reminder: {
      subject: 'Rappel\u00a0: un document attend votre signature',
      heading: 'Un document attend votre signature',
      paragraphs: [
        `${name} vous demande de signer un document. Pour le lire, ouvrez le lien de son message du ${sentOn}. La demande expire le ${lastDay}.`,
        `Vous ne retrouvez pas le message\u00a0? Demandez à ${address} de vous le renvoyer.`,
      ],
    },
    completed: {
      subject: 'Votre copie signée est prête',
      heading: 'Tout le monde a signé',
      paragraphs: [
        `Pour télécharger votre copie signée, ouvrez le lien envoyé par ${name} le ${sentOn}.`,
      ],
    },
    yourTurn: {
      subject: 'C’est à votre tour de signer',
      heading: 'C’est à votre tour de signer',
      paragraphs: [
        `Toutes les personnes avant vous ont signé. Ouvrez le lien envoyé par ${name} le ${sentOn} pour lire leurs réponses et signer. La demande expire le ${lastDay}.`,
      ],
    },
    declined: {
      subject: 'Un document que vous avez signé a été refusé',
      heading: 'Une autre personne a refusé de signer',
      paragraphs: [
        `Le document envoyé par ${name} le ${sentOn} ne peut pas être finalisé, il n’y aura donc pas de copie signée. Pour la suite, écrivez à ${address}.`,
      ],
    },
    cancelled: {
      subject: 'Une demande de signature a été annulée',
      heading: 'Vous n’avez rien à signer',
      paragraphs: [`${name} a annulé sa demande du ${sentOn}.`],
    },
  }),
};
