export const settings = {
  title: 'Settings',
  studio: 'Studio',
  preferences: 'Preferences',
  security: 'Security',
  appearance: { label: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  version: 'Glassine {{version}}',
} as const;
