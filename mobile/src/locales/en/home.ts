export const home = {
  title: 'Home',
  offline: 'Your Library still opens, and uploads will wait.',
  waiting: 'Waiting on clients',
} as const;
