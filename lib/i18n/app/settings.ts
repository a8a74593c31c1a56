export const settingsWords = {
  title: 'Settings',
  preferences: 'Preferences',
  about: 'About',
  saveFailed: 'This setting could not be saved, and lasts only until the app closes. Free some storage.',
  preparedBy: {
    title: 'Prepared by',
    placeholder: 'Your name, firm and phone number',
    help: 'Optional. Up to {{lines}} lines, printed on your reports.',
  },
  language: {
    title: 'Default label language',
    description: 'For new plans. Each plan can change its own in Analysis.',
  },
  theme: {
    title: 'Theme',
    description: 'Plans and reports stay on white paper.',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  lengthUnit: {
    title: 'Length unit',
    description: 'For the scale, wall lengths and areas.',
    feet: 'Feet',
    metres: 'Metres',
  },
  angles: {
    title: 'Angle convention',
    description:
      'The north angle runs clockwise from the top of the page: 0° is up and 90° is to the right. Bearings run clockwise from north, as on a compass. The way a wall faces is a bearing, not the north angle.',
  },
  privacy: {
    title: 'Everything stays on this device',
    description:
      'Nothing is backed up unless you do it. If you lose the device or remove the app, your plans go with it, so keep a backup somewhere else.',
  },
  disclaimer: 'Disclaimer',
} as const;
