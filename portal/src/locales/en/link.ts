export const link = {
  passcode: {
    title: 'Enter the passcode',
    body: 'This link is private. The person who sent it can tell you the passcode.',
    label: 'Passcode',
    submit: 'Open',
  },
  recipient: {
    title: 'Confirm your email',
    body: 'Only the people this link was sent to can open it.',
  },
  signer: {
    title: 'Confirm your email',
    body: 'A document is waiting for your signature. First, show that it is you.',
  },
  email: {
    label: 'Email address',
    submit: 'Send code',
  },
  code: {
    label: '6-digit code',
    sentTo: (email: string) => `Sent to ${email}`,
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    changeAddress: 'Change address',
  },
  incomplete: {
    title: 'This link is incomplete',
    body: 'Its end is missing, and that part is the key. Copy the whole link from the message and paste it here.',
    label: 'Whole link',
    submit: 'Open link',
    stillIncomplete: 'Part of that link is missing too. Ask the sender to send it again.',
  },
  insecure: {
    title: 'This page needs a secure connection',
    body: 'Files are unlocked on your device, which browsers allow only at an address that starts with https.',
  },
  expired: {
    title: 'This link has expired',
    body: 'Ask the person who sent it to extend it, or to send a new one.',
  },
  moreTime: {
    offer: 'Still need it? Ask for more time, and the sender will be told straight away.',
    ask: 'Ask for more time',
    asked: {
      title: 'The sender has been asked',
      body: 'Keep this link. It has expired, but will open again as soon as they extend it.',
    },
    notYet: 'It has not been extended yet.',
  },
  revoked: {
    title: 'This link has been turned off',
    body: 'Ask the person who sent it for a new one.',
  },
  paused: {
    title: 'This link is paused',
    body: 'It will work again once the sender resumes it.',
  },
  unpublished: {
    title: 'This gallery is not on show',
    body: 'The same link will work again once the gallery is published.',
  },
  unknown: {
    title: 'This link does not work',
    body: 'Check that it was copied whole, or ask the person who sent it for a new one.',
  },
  empty: {
    title: 'There is nothing here now',
    body: 'What this link led to has been removed. Ask the person who sent it.',
  },
  closed: {
    title: 'This request is closed.',
    body: 'If you still have files to send, ask the person who sent it for a new link.',
  },
  askSender: 'If you were not expecting this, ask the person who sent the link.',
  failed: 'This link did not open',
};
