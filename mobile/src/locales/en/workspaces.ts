export const workspaces = {
  firstName: 'My studio',
  switcher: 'Workspace: {{name}}',
  needNewerApp_one: '1 more needs a newer app',
  needNewerApp_other: '{{count}} more need a newer app',
  name: 'Name',
  create: {
    title: 'New workspace',
    confirm: 'Create',
  },
  rename: {
    title: 'Rename workspace',
    confirm: 'Rename',
  },
} as const;
