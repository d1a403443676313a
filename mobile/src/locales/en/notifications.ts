export const notifications = {
  title: 'Notifications',
  on: 'On',
  off: 'Off',
  channels: { activity: 'Client activity', updates: 'Updated counts' },
  denied: {
    title: 'Notifications are off',
    phone: 'Turn them on to hear as soon as a client hearts, comments or sends a selection.',
    browser: 'Allow notifications for this site, from the icon beside its address.',
    action: 'Open Settings',
  },
  undetermined: {
    title: 'Hear from clients at once',
    message: 'Get a notification for hearts, comments and selections.',
    action: 'Turn on',
  },
  unavailable:
    'This browser can’t show notifications. On an iPhone, add Glassine to the Home Screen first.',
  tellMe: 'Tell me about',
  topics: {
    hearts: 'Hearts',
    comments: 'Comments',
    selections: 'Selections',
    approvals: 'Approvals',
    signatures: 'Signatures',
    requests: 'Received files',
    links: 'Expiring links',
  },
  heartsHint: 'One notification for each client, updated as they add more.',
  privacy: 'A notification says who did what. It never holds a title, a file name or a comment.',
  summary: 'Summary by email',
  summaryHint: 'Sent only while notifications are off on all your devices.',
  thisGallery: 'Notify me about this gallery',
} as const;
