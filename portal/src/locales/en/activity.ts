import { formatCount } from './format';

export const activity = {
  heart: 'Favourite',
  filters: {
    label: 'Show',
    all: 'All',
    updated: 'Updated',
    favourites: 'Favourites',
    comments: 'Comments',
    hidden: 'Hidden',
  },
  comments: {
    open: (count: number) => (count > 0 ? `Comments, ${formatCount(count)}` : 'Comments'),
    unread: ', with new ones',
  },
  selection: {
    bar: 'Your selection',
    /** Follows the number chosen. */
    chosen: (most: number | null, _count: number) =>
      most ? ` of ${formatCount(most)} chosen` : ' chosen',
    over: (extra: number) => ` chosen, ${formatCount(extra)} too many`,
    review: 'Review',
    send: 'Send selection',
    sent: 'Selection sent',
    waiting: 'Waiting to send',
    view: 'View',
  },
  unsent: 'Saved on this device. It will be sent when you’re back online.',
  heldUp: (cause: string) => `Saved on this device, to send later. ${cause}`,
};
