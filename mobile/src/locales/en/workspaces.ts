export const workspaces = {
  firstName: 'My studio',
  switcher: 'Workspace: {{name}}',
  sharedBy: '{{name}} · {{owner}}',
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
