import type { Phase, Tally } from '@glassine/core/uploads/queue/snapshot';
import type { Cause } from '@glassine/core/uploads/failures';
import { capitalised } from '../capitalised';
import { counted, formatCount, formatDate } from './format';

const CHOOSE_AGAIN = 'Choose it again to carry on';

const causes: Record<Cause, string> = {
  no_answer: 'no answer from the server',
  connection: 'connection lost',
  intercepted: 'this Wi-Fi wants a sign-in',
  blocked: 'blocked on the way to the server',
  unavailable: 'the server is unavailable',
  bad_reply: 'the server’s reply couldn’t be read',
  proxy_limit: 'The server isn’t set up to take uploads this large',
  server: 'trouble on our side',
  server_full: 'trouble on our side',
  original_awaited: 'couldn’t read the file',
  offline: 'went offline',
  unreadable: 'couldn’t read the file',
  missing: `Moved or deleted. ${CHOOSE_AGAIN}`,
  changed: `Changed since you chose it. ${CHOOSE_AGAIN}`,
  lost: CHOOSE_AGAIN,
  not_allowed: CHOOSE_AGAIN,
  storage_full: 'No room for it just now',
  file_too_large: 'Too large to send here',
  request_full: 'This request can’t take any more',
  request_closed: 'Not sent',
  folder_gone: 'Not sent',
  no_access: 'This link no longer works',
  refused: 'This file wasn’t accepted',
};

function headline(phase: Phase, { done, files, cancelled }: Tally): string {
  switch (phase) {
    case 'uploading':
      return `Sending ${formatCount(done + 1)} of ${formatCount(files)}`;
    case 'done':
      return `${counted(done, 'file')} sent`;
    case 'stopped':
      return `Stopped. ${formatCount(done)} uploaded, ${formatCount(cancelled)} cancelled.`;
    case 'appTooOld':
      return 'Reload this page to carry on';
    case 'offline':
      return "You're offline";
    default:
      return `${formatCount(done)} of ${formatCount(files)} sent`;
  }
}

export const requests = {
  asking: (sender: string) => `${capitalised(sender)} is asking for files`,
  closes: (time: number) => `Open until ${formatDate(time)}`,
  closed: 'This request is closed.',
  moreTime:
    'Still have files to send? Ask for more time, and the sender will be told straight away.',
  didNotOpen: 'This request did not open',
  closedBody: (sender: string) => `If you still have files to send, ask ${sender} for a new link.`,
  drop: 'Drop files or folders here',
  add: 'Add your files',
  privacy: (sender: string) =>
    `They’re encrypted on this device, at full quality. Only ${sender} can open them.`,
  chooseFiles: 'Choose files',
  chooseFolder: 'Choose a folder',
  nothing: 'There are no files to send there.',
  repeated: (count: number) => `You’ve already added ${count === 1 ? 'that file' : 'those files'}.`,
  interrupted: (count: number) =>
    `This page reloaded with ${counted(count, 'file')} still to send. Choose the same files or folder again, and only what’s missing is sent.`,
  namesakes: {
    title: (count: number): string =>
      count === 1 ? 'Is this the same file?' : 'Are these the same files?',
    body: (name: string, count: number) =>
      count === 1
        ? `${name} has the name of a file that was interrupted, but doesn’t match it.`
        : `${name} and ${formatCount(count - 1)} more have the names of files that were interrupted, but don’t match them.`,
    add: (count: number): string => (count === 1 ? 'Send as a new file' : 'Send as new files'),
    replace: (count: number): string => (count === 1 ? 'Send in its place' : 'Send in their place'),
  },
  previewing: 'You’re previewing. Turn on “View as client” to send files.',
  noRoom: (sender: string) =>
    `Sorry, ${sender} has no room for more files just now. We’ve let them know. Keep this page open, and your files go on once there is.`,
  name: {
    title: 'Who are these from?',
    body: (sender: string) => `${capitalised(sender)} will see this name beside your files.`,
    label: 'Your name',
    submit: (count: number) => `Send ${counted(count, 'file')}`,
  },
  batch: 'Your files',
  headline,
  thanks: (sender: string) => `${capitalised(sender)} has been told. Thank you.`,
  share: ({ part, whole }: { part: string; whole: string }) => `${part} of ${whole}`,
  speed: (bytes: string) => `${bytes}/s`,
  left: (time: string) => `${time} left`,
  standstill: 'No progress, still trying',
  finishing: 'Finishing…',
  progress: 'Upload progress',
  stop: 'Stop',
  stopTitle: 'Stop sending?',
  stopBody: (count: number) =>
    `${counted(count, 'file')} will be cancelled. Anything already sent stays.`,
  keepSending: 'Keep sending',
  retry: 'Retry',
  retryFile: (name: string) => `Retry ${name}`,
  retryAll: 'Retry all',
  cancelFile: (name: string) => `Cancel ${name}`,
  andMore: (count: number) => `and ${formatCount(count)} more`,
  status: { waiting: 'Waiting', done: 'Sent', cancelled: 'Cancelled' },
  sending: (percent: number, size: string) => `${percent}% of ${size}`,
  stalled: (percent: number) => (percent > 0 ? `Stalled at ${percent}%` : 'Stalled'),
  causes,
};
