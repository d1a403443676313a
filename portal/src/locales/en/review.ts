import { counted, formatCount } from './format';

export const marks = {
  add: 'Pin or draw',
  remove: 'Remove the pin',
  cancel: 'Cancel the pin',
  hint: 'Tap to pin, or drag to draw',
  keys: 'Arrow keys move the pin, and with Shift they draw. Enter finishes.',
  surface: 'Place a pin',
  pin: (number: number) => `Pin ${number}`,
};

export const approval = {
  label: 'Approval',
  choices: { changeRequest: 'Needs changes', approval: 'Approve' },
  verdicts: { changeRequest: 'Needs changes', approval: 'Approved' },
  did: { changeRequest: 'asked for changes', approval: 'approved' },
  progress: (approved: number, total: number) =>
    `${formatCount(approved)} of ${formatCount(total)} approved`,
  details: 'Details',
  none: 'Open a photo to approve it, or to say that it needs changes.',
  theirs: (approved: number, refused: number) =>
    [
      approved > 0 && `Approved ${counted(approved, 'photo')}`,
      refused > 0 && `Asked for changes to ${counted(refused, 'photo')}`,
    ] as const,
};

export const versions = {
  updated: 'Updated',
  numbered: (number: number) => `Version ${number}`,
  noteOn: (number: number | null) => (number ? `On version ${number}` : 'On another version'),
  compare: 'Compare versions',
  left: 'On the left',
  right: 'On the right',
  slider: 'Divider',
  news: 'These have a new version since you last looked.',
  markAll: 'Mark all as seen',
};
