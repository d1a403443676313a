interface SignerFacts {
  name: string;
  address: string;
  sentOn: string;
  lastDay: string;
}

export type SignerLetters = Record<
  'reminder' | 'completed' | 'yourTurn' | 'declined' | 'cancelled',
  { subject: string; heading: string; paragraphs: string[] }
>;

/** The words of every letter to a client or a signer. */
export const en = {
  locale: 'en-GB',
  stop: 'Stop these emails',
  linkIsFrom: (name: string) => `This link is from ${name}.`,
  code: {
    subject: 'Your code to open the link',
    heading: 'Confirm it’s you',
    paragraphs: ['Enter this code on the page that asked for it. It works once, for 10 minutes.'],
    footnote: 'If you didn’t ask for a code, you can ignore this email.',
  },
  gallery: {
    unnamedStudio: 'Your photographer',
    news: 'There’s something new in your gallery',
    replied: (count: number): string => `left you ${count === 1 ? 'a reply' : `${count} replies`}`,
    updated: (count: number): string =>
      `updated ${count === 1 ? 'a photo' : `${count.toLocaleString('en-GB')} photos`}`,
    did: (studio: string, deeds: string[]): string => `${studio} ${deeds.join(' and ')}`,
    due: 'Your selection is due soon',
    dueOn: (day: string): string => `Reminder: your selection is due on ${day}`,
    waiting: (studio: string, lists: number, day: string): string =>
      `${studio} is waiting for ${lists === 1 ? 'a list' : `${lists} lists`} of photos from you, due on ${day}.`,
    findLink: (day: string): string =>
      `Open the link in their message, sent on or after ${day}. If you can’t find it, ask them to send it again.`,
    noLink:
      'The link holds the key to your photos. We never see it, so we can’t put it in this email.',
  },
  noDocumentLink:
    'The link holds the key to the document. We never see it, so we can’t put it in this email.',
  signer: ({ name, address, sentOn, lastDay }: SignerFacts): SignerLetters => ({
    reminder: {
      subject: 'Reminder: a document is waiting for your signature',
      heading: 'A document is waiting for your signature',
      paragraphs: [
        `${name} asked you to sign a document. Open the link in their message of ${sentOn} to read it. The request expires on ${lastDay}.`,
        `Can’t find the message? Ask ${address} to send it again.`,
      ],
    },
    completed: {
      subject: 'Your signed copy is ready',
      heading: 'Everyone has signed',
      paragraphs: [
        `Open the link that ${name} sent you on ${sentOn} to download your signed copy.`,
      ],
    },
    yourTurn: {
      subject: 'It’s your turn to sign',
      heading: 'It’s your turn to sign',
      paragraphs: [
        `Everyone before you has signed. Open the link that ${name} sent you on ${sentOn} to read their answers and sign. The request expires on ${lastDay}.`,
      ],
    },
    declined: {
      subject: 'A document that you signed was declined',
      heading: 'Another signer declined',
      paragraphs: [
        `The document that ${name} sent you on ${sentOn} can’t be completed, so there will be no signed copy. Ask ${address} what happens next.`,
      ],
    },
    cancelled: {
      subject: 'The sender cancelled a signature request',
      heading: 'There’s nothing to sign',
      paragraphs: [`${name} has cancelled the request that they sent you on ${sentOn}.`],
    },
  }),
};
