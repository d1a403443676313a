// Apart from `activity`, so that a gallery's first screen does not wait for these.
import { capitalised } from '../capitalised';
import { counted, formatCount } from './format';

export const tools = { more: 'More' };

export const identity = {
  open: 'Your name and email',
  title: 'Who’s choosing?',
  body: 'The photographer sees this name beside your favourites and comments. Other visitors see none of them.',
  shared: {
    title: 'Who’s reviewing?',
    body: 'The photographer and everyone on this link see this name beside your comments.',
  },
  together:
    'The photographer sees this name beside all that you do, and those you choose with see it on your picks.',
  name: 'Your name',
  nameHint: 'Someone else on this device? Type your own name here.',
  same: {
    title: (name: string) => `Are you ${name}?`,
    body: (name: string) =>
      `Someone else gets favourites and comments of their own, and ${name}’s are kept.`,
    yes: 'Yes, change my name',
    no: 'No, I’m someone else',
    unsent: (name: string) =>
      `Some of ${name}’s changes are still waiting to be sent. Try again in a moment.`,
  },
  email: 'Email (optional)',
  emailHint: 'Confirm it with a code, and your picks follow you to any other device.',
  confirmed: (email: string) => `Your picks follow ${email} to any device.`,
  submit: 'Continue',
  codeTitle: 'Check your email',
};

export const emptyFilter = {
  favourites: { title: 'No favourites yet', body: 'Tap the heart on the photos that you love.' },
  comments: { title: 'No comments yet', body: 'Open a photo to comment on it.' },
  hidden: { title: 'Nothing is hidden', body: 'Open a photo to hide it from guests.' },
  showAll: 'Show all photos',
};

export const comments = {
  thread: 'Comments on this photo',
  none: 'Ask for a change, or say what you love.',
  readers: {
    private: 'Only the photographer can read this.',
    shared: 'Everyone on this link can read this.',
  },
  /** Takes null for the visitor. */
  author: (name: string | null) => (name === null ? 'You' : name || 'Someone'),
  private: 'Private',
  unread: 'New',
  edited: 'edited',
  waiting: 'Waiting to send',
  unreadable: 'This comment can’t be read.',
  write: 'Add a comment',
  send: 'Send',
  edit: 'Edit',
  editing: 'Edit your comment',
  save: 'Save',
  cancel: 'Cancel',
  delete: 'Delete',
  deleted: 'Comment deleted',
  undo: 'Undo',
  replied: (studio: string) => `${capitalised(studio)} replied to your comment.`,
  commented: (name: string) => `${capitalised(name)} commented on a photo.`,
  view: 'View',
  left: (count: number) =>
    count >= 0 ? `${counted(count, 'character')} left` : `${counted(-count, 'character')} too many`,
};

export const selection = {
  reviewTitle: 'Review your selection',
  reviewBody: 'These are your favourites. Untick any that you want to leave out.',
  addMore: (count: number) => `Choose ${counted(count, 'more photo')} to send your selection.`,
  takeOut: (count: number, most: number) =>
    `You can send up to ${formatCount(most)}. Leave out ${counted(count, 'photo')}.`,
  changes: (added: number, removed: number) =>
    `Since your last selection: ${formatCount(added)} added, ${formatCount(removed)} removed.`,
  note: 'Note (optional)',
  confirm: (count: number) => `Send ${counted(count, 'photo')}`,
  reopened: 'Your selection was reopened. You can change it and send it again.',
  enlarge: (name: string) => `Look at ${name}`,
  keepChoosing: 'Keep choosing',
  final: 'Once sent, only the photographer can reopen it.',
  sentBody: (count: number, date: string) =>
    `${counted(count, 'photo')}, sent on ${date}. To change them, ask the photographer to reopen your selection.`,
  gone: (count: number) =>
    `${counted(count, 'photo')} that you chose ${count === 1 ? 'is' : 'are'} no longer in the gallery.`,
  waitingBody: 'It is saved on this device, and goes as soon as the server can be reached.',
};

export const preview = {
  label: 'Previewing',
  silent: 'Nothing you do here is recorded.',
  asClientLabel: 'Viewing as a client',
  recorded: 'What you do counts and notifies.',
  asClient: 'View as client',
};
