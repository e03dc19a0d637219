export const profile = {
  preferences: 'Preferences',
  about: 'About',
  appearance: 'Appearance',
  appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languages: { system: 'Automatic', en: 'English', es: 'Español' },
  downloads: {
    title: 'Downloads',
    viewed: 'Homes you have viewed',
    viewedHint:
      'Their 3D files stay on this phone so that they open without a connection. Past {{limit}}, the oldest are removed.',
    pinned: 'Homes in your projects',
    pinnedHint: 'Kept for as long as the project',
    clear: 'Free up space',
    clearTitle: 'Delete the 3D files of viewed homes?',
    clearMessage: 'You will need a connection to open those homes again. Your projects keep working offline.',
  },
};
