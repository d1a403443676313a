export const kept = {
  title: 'On this device',
  keep: 'Keep on this device',
  remove: 'Remove from this device',
  removed: 'Removed from this device',
  removedDetail: 'Everything is still in your Library.',
  what: 'What to keep',
  quality: { previews: 'Previews', originals: 'With originals' },
  qualityHint: {
    previews: 'Every photo at screen size, to look at and show.',
    originals: 'Also zoom in, play videos, open documents and save.',
  },
  free: 'There’s room for about {{size}}. Previews come first, and the rest as space allows.',
  explanation: 'It opens with no connection, stays encrypted, and follows any changes.',
  mayBeErased: {
    unused: 'This browser erases what sites keep after a week without a visit.',
    spaceIsShort: 'This browser may erase what sites keep if its disk fills up.',
  },
  files_one: '{{count, number}} file',
  files_other: '{{count, number}} files',
  share: '{{part}} of {{whole}}',
  state: {
    whole: 'On this device',
    fetching: 'Saving to this device',
    offline: 'Waiting for a connection',
    mobileData: 'Waiting for Wi-Fi',
    failed: 'Not all on this device',
  },
  keptWith: 'Kept with {{name}}',
  useMobileData: 'Use mobile data',
  footer: 'These open with no connection. They stay until you remove them or sign out.',
  empty: {
    title: 'Nothing kept yet',
    message:
      'Choose Keep on this device in a folder’s or a gallery’s menu, and it opens with no connection.',
    action: 'Open the Library',
  },
  missing: {
    tile: 'Not on this device',
    photo: 'This photo isn’t on this device',
    small: 'Only a small copy is on this device',
  },
} as const;
