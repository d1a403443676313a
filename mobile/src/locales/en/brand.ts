export const brand = {
  title: 'Brand',
  intro:
    'Your name and logo head every page that a client opens: galleries, files, file requests and documents to sign.',
  preview: 'How your brand looks on a page',
  placeholder: 'Your studio',
  sampleTitle: 'Your next shoot',
  name: 'Studio name',
  logo: 'Logo',
  chooseLogo: 'Choose a logo',
  changeLogo: 'Change logo',
  removeLogo: 'Remove logo',
  logoHint: 'A PNG with a clear background works best. It is encrypted, like the name.',
  unreadableLogo: 'That picture couldn’t be read. Try a PNG or a JPEG.',
  saved: 'Brand saved',
  hiddenTitle: 'Clients see it on Pro',
  hidden: 'Until then, it’s kept for you.',
  upgrade: 'See Pro',
} as const;
