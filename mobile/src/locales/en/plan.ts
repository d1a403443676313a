export const plan = {
  title: 'Plan',
  names: { free: 'Free', pro: 'Pro' },
  product: 'Glassine Pro',
  pitch: 'Room for every shoot, and your name on every delivery.',
  storage: {
    label: 'Storage',
    used: '{{part}} of {{whole}}',
    deleted: '{{size}} of it is in Recently Deleted.',
    full: 'Your storage is full, so new uploads are paused. Nothing has been deleted.',
  },
  benefits: {
    storage: '{{size}} of storage',
    files: 'Files up to {{size}} each',
    onFree: '{{size}} on Free',
    brand: 'Your brand',
    brandDetail: 'On every client page',
  },
  billing: 'Billing',
  periods: { year: 'Yearly', month: 'Monthly' },
  per: { year: 'a year', month: 'a month' },
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  stores: { apple: 'the App Store', google: 'Google Play' },
  renewal:
    'Renews at {{price}} {{per}} until you cancel in {{store}}, at least a day before the period ends.',
  standing: {
    renews: 'Renews on {{date}} through {{store}}.',
    ends: 'Ends on {{date}}. Your files will stay.',
    ended: 'Pro ended on {{date}}. Your files and your brand are all kept.',
  },
  onPhone: {
    title: 'Subscribe on your phone',
    message:
      'Open Glassine on your iPhone or Android phone and go to Settings, then Plan. Pro then applies here too.',
  },
  noPrices: 'The store’s prices didn’t load.',
  failed: 'The purchase didn’t go through. Try again.',
  restoreFailed: 'The store didn’t answer. Try again.',
  unconfirmed: 'Your purchase is safe, but we couldn’t confirm it yet. Pro starts when we can.',
  pending: 'Your purchase is waiting for approval. Pro starts as soon as it has it.',
  nothingToRestore: 'There is no active subscription to restore.',
  welcome: 'Welcome to Pro',
  terms: {
    title: 'Terms',
    text: [
      'Glassine Pro is a subscription. The store charges your account when you confirm, and again at the start of each month or year.',
      'Cancel at any time in your store’s subscription settings. Pro lasts to the end of the period that you paid for. Refunds are decided by the store.',
      'When Pro ends, nothing is deleted. Uploads over the Free limits are paused, and your brand is hidden from clients until you subscribe again.',
      'Deleting your Glassine account does not cancel the subscription.',
    ],
  },
  privacy: {
    title: 'Privacy',
    text: [
      'Your files, their names, your galleries, comments and brand are encrypted on your devices. We cannot read them.',
      'We hold your email address and display name, those of the people you invite, the sizes and types of your files, your devices’ names, and when things happened.',
      'Of your clients we hold the names and addresses given, what they opened and picked, and for a signature the IP address and browser.',
      'For Pro we keep the store’s reference for your subscription and the date that it runs to. We never see your payment details.',
      'There are no adverts, analytics or trackers. Deleting your account in Settings erases what we hold.',
    ],
  },
} as const;
