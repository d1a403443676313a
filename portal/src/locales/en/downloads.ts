import { counted, formatCount } from './format';

export const downloads = {
  one: { original: 'Download original', web: 'Download web size' },
  saved: (name: string) => `Downloaded ${name}`,
  notSaved: (name: string, cause: string) => `${name} was not downloaded. ${cause}`,
  scope: 'What to download',
  scopes: {
    everything: 'Everything',
    favourites: 'Favourites',
    selection: 'Selection',
    section: 'A section',
    picked: 'Ticked',
  },
  whichSection: 'Which section',
  quality: 'Size',
  original: { label: 'Original size', use: 'Full quality, to print and keep' },
  web: { label: 'Web size', use: 'For phones and sharing' },
  photosOnly: 'Photos only',
  inFileName: {
    picked: 'ticked',
    favourites: 'favourites',
    selection: 'selection',
    web: 'web size',
  },
  numbered: (number: number, count: number) => `${number} of ${count}`,
  start: 'Download ZIP',
  startPart: (count: number) => `Download the ${formatCount(count)} ready now`,
  partName: (name: string, count: number, total: number) => `${count} of ${total} - ${name}`,
  awaited: (count: number, web: boolean) =>
    `${counted(count, web ? 'photo' : 'original')} ${count === 1 ? 'is still on its' : 'are still on their'} way.`,
  comeBack: {
    original: 'Come back later for everything, or choose web size now.',
    web: 'Come back later for everything.',
  },
  notWhole: 'This ZIP has only the others.',
  cancel: 'Cancel download',
  cancelled: 'Download cancelled.',
  keepBrowsing: 'Keep browsing',
  progress: ({ part, whole }: { part: string; whole: string }) => `${part} of ${whole}`,
  leftOut: 'Some files need a newer page, so they are not in this download.',
  stillTrying: 'The download will carry on by itself.',
  incomplete: 'Any part that was saved is incomplete, so delete it.',
  someGone: (count: number) =>
    `The sender has removed ${counted(count, 'file')}, so this ZIP has the rest.`,
  nothingLeft: 'The sender has removed these files.',
  stages: {
    waiting: { title: 'Download cancelled' },
    running: { title: 'Downloading', description: 'Keep this page open until it has finished.' },
    saved: { title: 'Download complete', description: 'Look for it in your downloads.' },
    failed: { title: 'The download did not finish' },
  },
  parts: (count: number) => ({
    title: `Download in ${count} parts`,
    description: 'This browser cannot save one ZIP so large. Save each part in turn.',
  }),
  partActions: { waiting: 'Save', running: 'Cancel', saved: 'Save again', failed: 'Try again' },
  picking: {
    start: 'Tick some',
    change: 'Change ticks',
    hint: 'Tap to tick',
    count: (count: number) => `${formatCount(count)} ticked`,
  },
  roll: {
    saveAll: (count: number) => `Save ${formatCount(count)} to Photos`,
    saveRest: (count: number) => `Save the other ${formatCount(count)} to Photos`,
    savedBefore: (count: number, total: number) =>
      `${formatCount(count)} of ${formatCount(total)} already saved`,
    afresh: 'Start again',
    leftOut: (count: number) =>
      `${counted(count, 'file')} cannot go to Photos on this phone. The ZIP has everything.`,
    how: 'Tap the button, then choose Save or your photos app.',
    range: (first: number, last: number, total: number) =>
      `${first < last ? `${first}–${last}` : last} of ${total}`,
    saveThese: (count: number): string => (count === 1 ? 'Save this one' : `Save these ${count}`),
    step: (step: number, steps: number) =>
      `Step ${step} of ${steps}. If you stop, you can carry on from here later.`,
    finished: (count: number): string =>
      count === 1 ? 'Saved' : `All ${formatCount(count)} saved`,
    whereTheyAre: 'Look in your photos app. It may file photos under the day they were taken.',
  },
  photos: {
    title: 'Save to your phone',
    body: 'Tap Save to Photos, then choose Save or your photos app.',
    save: 'Save to Photos',
    asFile: 'Download as a file',
    refused: 'This phone would not take it. Download it as a file instead.',
  },
  inApp: {
    title: 'Download in your browser',
    body: 'This page is open inside another app, which may not save files. The app’s own menu can open it in your browser too.',
    open: 'Open in browser',
    copy: 'Copy link',
    copied: 'Link copied. Paste it into your browser.',
    notCopied: 'The link could not be copied. Use this app’s menu instead.',
    stay: 'Try here anyway',
  },
};
