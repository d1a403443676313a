export const settings = {
  title: 'Settings',
  studio: 'Studio',
  preferences: 'Preferences',
  security: 'Security',
  help: 'Help',
  appearance: { label: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  version: 'Glassine {{version}}',
} as const;
