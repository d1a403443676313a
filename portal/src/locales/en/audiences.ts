export const hiding = {
  start: 'Hide photos from guests',
  hint: 'Tap an eye to hide',
  photo: 'Hide from guests',
  section: (name: string) => `Hide ${name} from guests`,
  badge: 'Hidden from guests',
  hidden: 'Hidden from guests. You still see it.',
  notHidden: (cause: string) => `Guests may still see it. ${cause}`,
  shown: 'You’ve stopped hiding it.',
  notYours: 'Only the photographer, or whoever hid it, can show it again.',
  withSection: 'Its whole section is hidden. Show the section first.',
};

export const guestLink = {
  share: 'Share with guests',
  about:
    'Guests get a page of their own, without the photos that you hide. Send them this link rather than yours.',
  code: 'QR code of the guests’ link',
  passcode: 'Guests will be asked for a passcode, which the photographer can give you.',
  copy: 'Copy link',
  copied: 'Link copied',
  notCopied: 'The link could not be copied. Select it and copy it yourself.',
  send: 'Share',
};

export const tableCards = {
  title: 'Table cards',
  about: 'Four print on one page. Cut along the lines.',
  print: 'Print',
  invitation: 'Scan to see the photos',
};
