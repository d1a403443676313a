import type { SelectionLimits } from '@glassine/core/activity/selectionRules';
import { counted, formatCount, formatDay, formatList, formatShortDay } from './format';

const person = (name: string): string => name || 'someone else';

export const lists = {
  name: (name: string) => name || 'Selection',
  title: 'Your lists',
  body: 'Choose a list, then tick the photos that go in it.',
  change: 'Change list',
  together: 'Together',
  shared: 'Everyone who shares it sees your picks and name.',
  due: (day: string) => `Due ${formatDay(day)}`,
  dueInShort: (day: string) => `due ${formatShortDay(day)}`,
  limits({ selectionMin: least, selectionMax: most }: SelectionLimits): string {
    if (!most) return least ? `At least ${formatCount(least)}` : '';
    if (!least) return `Up to ${formatCount(most)}`;
    return least === most
      ? `Exactly ${formatCount(most)}`
      : `${formatCount(least)} to ${formatCount(most)}`;
  },
  chosen: (count: number) => `${formatCount(count)} chosen`,
  sent: 'Sent',
  pick: (list: string) => `Pick for ${list}`,
  pickedBy: (names: (string | null)[]) =>
    `Picked by ${formatList(names.map((name) => (name === null ? 'you' : person(name))))}`,
  tookOut: (name: string) => `You took out a photo that ${person(name)} picked.`,
  undo: 'Undo',
  reviewTitle: (list: string) => `Review “${list}”`,
  sentTitle: (list: string) => `“${list}” sent`,
  reviewBody: 'The ticked photos are what will be sent.',
  reviewTogether:
    'These are everyone’s picks. The ticked photos are what will be sent, for all of you.',
  empty: 'Tick the photos that go in this list.',
  sharedNote: 'Everyone who shares this list can read it.',
  addFavourites: (count: number) => `Add ${counted(count, 'favourite')}`,
};

export const finding = {
  title: 'Find and compare',
  body: 'Tick two to four photos to compare them.',
  name: 'File name',
  found: (count: number) => (count > 0 ? counted(count, 'photo') : 'No photo has that name.'),
  first: (shown: number, count: number) =>
    `The first ${formatCount(shown)} of ${formatCount(count)}. Type a name to find any other.`,
  full: 'You can compare up to four photos.',
  compare: (count: number) => (count > 1 ? `Compare ${count} photos` : 'Compare'),
  startAgain: 'Start again',
  comparing: 'Side by side',
};

export const mails = {
  stopped: {
    title: 'You won’t get these emails any more',
    body: 'This photographer’s replies, new versions and due dates still show in your gallery.',
    action: 'Start them again',
  },
  resumed: {
    title: 'These emails are on again',
    body: 'You’ll hear of replies, new versions and lists that are due.',
    action: 'Stop them',
  },
  failed: 'Your emails haven’t changed',
};
