import type { en } from './en';

export const de: typeof en = {
  locale: 'de',
  stop: 'Diese E-Mails abbestellen',
  linkIsFrom: (name) => `Dieser Link kommt von ${name}.`,
  code: {
    subject: 'Ihr Code zum Öffnen des Links',
    heading: 'Bestätigen Sie, dass Sie es sind',
    paragraphs: [
      'Geben Sie diesen Code auf der Seite ein, die danach fragt. Er gilt einmalig, für 10 Minuten.',
    ],
    footnote: 'Wenn Sie keinen Code angefordert haben, können Sie diese E-Mail ignorieren.',
  },
  gallery: {
    unnamedStudio: 'Ihr Fotostudio',
    news: 'In Ihrer Galerie gibt es Neues',
    replied: (count) => `Ihnen ${count === 1 ? 'eine Antwort' : `${count} Antworten`} geschrieben`,
    updated: (count) =>
      `${count === 1 ? 'ein Foto' : `${count.toLocaleString('de')} Fotos`} überarbeitet`,
    did: (studio, deeds) => `${studio} hat ${deeds.join(' und ')}`,
    due: 'Ihre Fotoauswahl ist bald fällig',
    dueOn: (day) => `Erinnerung: Bitte wählen Sie Ihre Fotos bis zum ${day}`,
    waiting: (studio, lists, day) =>
      `${studio} freut sich bis zum ${day} auf Ihre Auswahl${lists === 1 ? '' : ` für ${lists} Listen`}.`,
    findLink: (day) =>
      `Öffnen Sie den Link aus der Nachricht des Studios vom ${day} oder später. Falls Sie sie nicht finden, lassen Sie sie sich einfach noch einmal schicken.`,
    noLink:
      'Nur der Link öffnet Ihre Fotos. Wir kennen ihn nicht und können ihn deshalb nicht mitschicken.',
  },
  noDocumentLink:
    'Nur der Link öffnet das Dokument. Wir kennen ihn nicht und können ihn deshalb nicht mitschicken.',
  signer: ({ name, address, sentOn, lastDay }) => ({
    reminder: {
      subject: 'Erinnerung: Ein Dokument wartet auf Ihre Unterschrift',
      heading: 'Ein Dokument wartet auf Ihre Unterschrift',
      paragraphs: [
        `${name} bittet Sie, ein Dokument zu unterschreiben. Öffnen Sie zum Lesen den Link aus der Nachricht vom ${sentOn}. Die Anfrage läuft am ${lastDay} ab.`,
        `Sie finden die Nachricht nicht? Bitten Sie ${address}, sie noch einmal zu senden.`,
      ],
    },
    completed: {
      subject: 'Ihr unterschriebenes Exemplar liegt bereit',
      heading: 'Alle haben unterschrieben',
      paragraphs: [
        `Ihr Exemplar finden Sie unter dem Link, den ${name} Ihnen am ${sentOn} gesendet hat.`,
      ],
    },
    yourTurn: {
      subject: 'Sie sind mit dem Unterschreiben an der Reihe',
      heading: 'Jetzt sind Sie an der Reihe',
      paragraphs: [
        `Alle vor Ihnen haben unterschrieben. Öffnen Sie den Link, den ${name} Ihnen am ${sentOn} gesendet hat, um die Angaben zu lesen und zu unterschreiben. Die Anfrage läuft am ${lastDay} ab.`,
      ],
    },
    declined: {
      subject: 'Ein von Ihnen unterschriebenes Dokument wurde abgelehnt',
      heading: 'Eine andere Person hat abgelehnt',
      paragraphs: [
        `Das Dokument, das ${name} Ihnen am ${sentOn} gesendet hat, lässt sich nicht abschließen. Es gibt daher kein unterschriebenes Exemplar. Fragen Sie ${address}, wie es weitergeht.`,
      ],
    },
    cancelled: {
      subject: 'Eine Bitte um Unterschrift wurde zurückgezogen',
      heading: 'Sie müssen nichts unterschreiben',
      paragraphs: [`${name} hat die Anfrage vom ${sentOn} zurückgezogen.`],
    },
  }),
};
