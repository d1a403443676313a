import { capitalised } from '../capitalised';
import { counted, formatDate, formatZonedTime } from './format';

export const signatures = {
  from: (sender: string, expiresAt: number) => `From ${sender} · sign by ${formatDate(expiresAt)}`,
  signingAs: (role: string) => `Signing as ${role}`,
  downloadOriginal: 'Download the original',
  downloadSigned: 'Download signed copy',
  inFileName: 'signed',
  saved: (name: string) => `Saved ${name}`,
  failed: 'This document did not open',
  kinds: {
    signature: 'Signature',
    initials: 'Initials',
    name: 'Name',
    date: 'Date',
    text: 'Text',
    checkbox: 'Checkbox',
  },
  field: {
    signHere: 'Sign here',
    optional: (name: string) => `${name} (optional)`,
  },
  bar: {
    label: 'Signing',
    read: 'Read the document, then sign it.',
    left: (count: number) => `${counted(count, 'field')} to fill in`,
    ready: 'Ready to sign',
    awaitsTurn: 'Someone else signs first. We’ll email you when it’s your turn.',
    start: 'Start',
    next: 'Next field',
    fill: {
      signature: 'Add signature',
      initials: 'Add initials',
      checkbox: 'Tick the box',
    },
    fillIn: 'Fill in',
    sign: 'Sign',
    decline: 'Decline',
  },
  hand: {
    title: 'Your signature',
    name: 'Full name',
    initials: 'Your initials',
    method: 'How to sign',
    draw: 'Draw',
    type: 'Type',
    pad: 'Draw your signature here',
    clear: 'Clear',
    nothingDrawn: 'Draw your signature, or choose Type.',
    use: 'Use this signature',
  },
  answers: {
    title: 'Your answers',
    from: (name = 'the sender') => `Filled in by ${name}`,
    unlabelled: (kind: string, number: number, page: number) => `${kind} ${number} on page ${page}`,
    states: { ticked: 'Ticked', unticked: 'Not ticked', signed: 'Signed', empty: 'Left empty' },
  },
  finish: {
    title: 'Sign this document',
    change: 'Change',
    consent: 'I agree to sign electronically',
    consentDetail:
      'It counts as my handwritten signature, for this document only. I can ask the sender for paper instead, or decline.',
    consentNeeded: 'Tick the box to agree to sign electronically.',
    recorded:
      'Your email address, IP address, browser and the time go on the certificate that everyone who signs receives.',
    recordedInPerson: 'The time, and any address or photo that you gave, go on the certificate.',
    submit: 'Sign document',
  },
  decline: {
    title: 'Decline to sign?',
    body: (sender: string) =>
      `This ends the request for everyone, and ${sender} is told. It can’t be undone.`,
    inPerson: 'Everything that you filled in is thrown away.',
    reason: 'Reason (optional)',
    reasonHint: 'Encrypted, like the document.',
    submit: 'Decline to sign',
  },
  preview: {
    title: 'You are previewing',
    body: 'This browser is known as the sender’s, so nothing here is recorded. If the signer is using it, they can carry on.',
    carryOn: 'Carry on as the signer',
  },
  overtaken: {
    title: 'Someone else has just signed',
    body: 'Their answers are now on the page. Yours are kept, and you haven’t signed yet.',
    carryOn: 'Read their answers',
  },
  outcome: {
    signed: {
      title: 'Signed',
      body: (title: string) => `“${title}” is complete. Keep a copy for your records.`,
    },
    waiting: {
      title: 'You have signed',
      body: (others: number) =>
        `${others === 1 ? 'One more person has' : `${others} more people have`} yet to sign. We’ll email you when your signed copy is ready at this link.`,
    },
    declined: {
      title: 'You declined to sign',
      body: (sender: string) => `${capitalised(sender)} has been told.`,
    },
    alreadySigned: {
      title: 'Already signed',
      notice:
        'You had already signed, perhaps in another browser. Those answers stand, and nothing from this page was used.',
    },
    alreadyDeclined: {
      title: 'Already declined',
      notice:
        'You had already declined, perhaps in another browser. Nothing from this page was used.',
    },
    declinedByAnother: {
      title: 'This request has ended',
      body: 'Another signer declined, so it can’t be completed.',
    },
    expired: {
      title: 'This request has expired',
      body: (sender: string) => `Ask ${sender} to send it again.`,
    },
    timeAsked: 'This request has expired. If they send it again, you will get a new link.',
    cancelled: {
      title: 'This request was cancelled',
      body: (sender: string) => `${capitalised(sender)} no longer needs your signature on it.`,
    },
    invalid: {
      title: 'This request has ended',
      body: (sender: string) =>
        `A signature did not pass the sender’s check. Ask ${sender} to send it again.`,
    },
    verify: 'Check a signed PDF',
  },
  verify: {
    title: 'Check a signed PDF',
    body: 'Drop a PDF that was signed with Glassine, to see who signed it and whether it has changed since.',
    privacy: 'It is checked on this device, and never uploaded.',
    choose: 'Choose a PDF',
    another: 'Check another PDF',
    downloadAsSigned: 'Download it as it was signed',
    downloadAsReceived: 'Download it as it was received',
    genuine: {
      title: 'This is the signed document',
      body: 'Nothing in it has changed since it was signed.',
    },
    genuineInPerson: {
      title: 'This is the document that was received',
      body: 'The sender says that it was signed in person on their device. This server vouches only for what it received, and when. It did not see the signing or verify who signed.',
    },
    provisional: {
      title: 'This is a provisional copy',
      body: 'It has no receipt, so nothing in it can be vouched for. Ask the sender for the final copy.',
    },
    altered: {
      title: 'This PDF has been changed',
      body: 'The signatures inside it are real, but it is not the file that was signed. Don’t rely on its pages.',
    },
    alteredInPerson: {
      title: 'This PDF has been changed',
      body: 'It is not the document that this server received from the sender. Don’t rely on its pages.',
    },
    unproven: {
      title: 'These signatures don’t hold',
      body: 'They don’t match the document inside this PDF, or they have been altered.',
    },
    unchecked: {
      title: 'This PDF can’t be checked yet',
      unknownKey:
        'This server doesn’t know the key that vouches for its signatures. Check it where it was signed, or ask the sender, before you rely on it.',
      newerVersion:
        'It was made with a newer version of Glassine. Reload this page, or check it where it was signed, before you rely on it.',
      unfinished:
        'The check didn’t finish, so nothing is known either way. Try again, or use another device or another copy of the file.',
    },
    again: 'Check again',
    unsigned: {
      title: 'No signatures were found',
      body: 'This file was not signed with Glassine, or lost its signatures when it was printed or exported again.',
    },
    signers: 'Signers',
    sentBy: (email: string) => `Sent by ${email}`,
    signedAt: (time: number) => `Signed ${formatZonedTime(time)}`,
    inPerson: {
      sender: (email: string) => `Uploaded by ${email}, as signed in person`,
      guardian: (minor: string) => `Parent or guardian of ${minor}`,
      address: (email?: string) => (email ? `${email} (not verified)` : 'No address given'),
      signedAt: (time: number) => `Signed ${formatZonedTime(time)}, as the device reported it`,
      receivedAt: (time: number) => `Received by this server ${formatZonedTime(time)}`,
    },
    signatureOf: (name: string) => `Signature of ${name}`,
  },
};
