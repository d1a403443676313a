export const brand = {
  title: 'Brand',
  intro:
    'Your name and logo head every page that a client opens: galleries, files, file requests and documents to sign.',
  preview: 'How your brand looks on a page',
  placeholder: 'Your studio',
  name: 'Studio name',
  logo: 'Logo',
  chooseLogo: 'Choose a logo',
  changeLogo: 'Change logo',
  removeLogo: 'Remove logo',
  logoHint: 'A PNG with a clear background works best. It is encrypted, like the name.',
  unreadableLogo: 'That picture couldn’t be read. Try a PNG or a JPEG.',
  saved: 'Brand saved',
  hiddenTitle: 'Clients see your brand on Pro',
  hidden: 'What you set here is kept until then.',
  upgrade: 'See Pro',
} as const;
