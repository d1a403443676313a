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
  remove: {
    action: 'Delete workspace',
    title: 'Delete “{{name}}”?',
    message: 'Only an empty workspace can be deleted. It goes for everyone in your team.',
    unsent: 'This device still has uploads or releases to send. Let them finish first.',
    done: 'Workspace deleted',
  },
} as const;
