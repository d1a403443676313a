import { counted, formatCount } from '../format';

export const activity = {
  heart: 'Favourite',
  studio: 'The studio',
  filters: { label: 'Show', all: 'All', favourites: 'Favourites', comments: 'Comments' },
  empty: {
    favourites: { title: 'No favourites yet', body: 'Tap the heart on the photos that you love.' },
    comments: { title: 'No comments yet', body: 'Open a photo to leave a note on it.' },
    showAll: 'Show all photos',
  },
  identity: {
    open: 'Your name and email',
    title: 'Who’s choosing?',
    body: 'The photographer sees this name beside your favourites and comments. Other guests see none of them.',
    name: 'Your name',
    email: 'Email (optional)',
    emailHint: 'Confirm it with a code, and your picks follow you to any other device.',
    confirmed: (email: string) => `Your picks follow ${email} to any device.`,
    submit: 'Continue',
    codeTitle: 'Check your email',
  },
  comments: {
    open: (count: number) => (count > 0 ? `Comments, ${formatCount(count)}` : 'Comments'),
    thread: 'Comments on this photo',
    none: 'Ask for a change, or say what you love. Only the photographer reads this.',
    you: 'You',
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
    left: (count: number) =>
      count >= 0
        ? `${counted(count, 'character')} left`
        : `${counted(-count, 'character')} too many`,
  },
  selection: {
    bar: 'Your selection',
    /** Follows the number chosen. */
    chosen: (most: number | null) => (most ? ` of ${formatCount(most)} chosen` : ' chosen'),
    send: 'Send selection',
    sent: 'Selection sent',
    waiting: 'Waiting to send',
    view: 'View',
    reopened: 'Your selection was reopened. You can change it and send it again.',
    reviewTitle: 'Review your selection',
    reviewBody: 'These are your favourites. Untick any that you want to leave out.',
    addMore: (count: number) => `Choose ${counted(count, 'more photo')} to send your selection.`,
    takeOut: (count: number, most: number) =>
      `You can send up to ${formatCount(most)}. Leave out ${counted(count, 'photo')}.`,
    changes: (added: number, removed: number) =>
      `Since your last selection: ${formatCount(added)} added, ${formatCount(removed)} removed.`,
    note: 'Note (optional)',
    confirm: (count: number) => `Send ${counted(count, 'photo')}`,
    keepChoosing: 'Keep choosing',
    final: 'Once sent, only the photographer can reopen it.',
    sentBody: (count: number, date: string) =>
      `${counted(count, 'photo')}, sent on ${date}. To change them, ask the photographer to reopen your selection.`,
    waitingBody: 'It is saved on this device, and goes as soon as you’re back online.',
  },
  unsent: 'Saved on this device. It will be sent when you’re back online.',
  preview: {
    label: 'Previewing',
    silent: 'Nothing you do here is recorded.',
    asClientLabel: 'Viewing as a client',
    recorded: 'What you do counts and notifies.',
    asClient: 'View as client',
  },
};
