export const settingsWords = {
  title: 'Settings',
  preferences: 'Preferences',
  about: 'About',
  saveFailed: 'This setting could not be saved, and lasts only until the app closes. Free some storage.',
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
      'There is no backup. If you lose the device or remove the app, your plans go with it, so share the reports that you want to keep.',
  },
  disclaimer: 'Disclaimer',
} as const;
