export const trash = {
  title: 'Recently Deleted',
  note: 'Items are deleted for good after {{days}} days. Until then they use {{size}} of storage.',
  daysLeft_zero: 'Goes tonight',
  daysLeft_one: '1 day left',
  daysLeft_other: '{{count}} days left',
  restore: 'Restore',
  restoreItem: 'Restore {{name}}',
  restoreAll: 'Restore all',
  restored_one: 'Restored to {{folder}}',
  restored_other: 'Restored {{count, number}} items',
  displaced_one: 'Its folder is gone or too deep, so one item is at the top of the Library.',
  displaced_other:
    'Their folders are gone or too deep, so {{count, number}} are at the top of the Library.',
  show: 'Show',
  deleteNow: 'Delete now',
  deleteItem: 'Delete {{name}} now',
  empty: 'Empty',
  confirm: {
    title_one: 'Delete “{{name}}” for good?',
    title_other: 'Delete {{count, number}} items for good?',
    message: 'This frees {{size}} and cannot be undone.',
  },
  nothing: {
    title: 'Nothing deleted',
    message: 'What you delete from the Library waits here for {{days}} days.',
    action: 'Go to the Library',
  },
} as const;
