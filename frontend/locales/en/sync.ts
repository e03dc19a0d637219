export const sync = {
  states: {
    localOnly: { title: 'Only on this phone', message: 'Sign in to keep a copy in your account.' },
    needsSignIn: { title: 'Sync is paused', message: 'Your session has ended. Sign in to continue.' },
    waiting: { title: 'Waiting to sync', message: 'Saved on this phone until you’re back online.' },
    syncing: { title: 'Syncing…', message: 'You can keep using the project.' },
    synced: { title: 'Saved to your account', message: 'Available on every device where you sign in.' },
    rejected: { title: 'Not fully synced', message: 'Everything is still on this phone.' },
  },
  incoming_one: 'Downloading one project from your account…',
  incoming_other: 'Downloading {{count}} projects from your account…',
  incomingOffline_one: 'One project will download when you’re back online.',
  incomingOffline_other: '{{count}} projects will download when you’re back online.',
  copySuffix: '(copy)',
  conflict: 'This project also changed on another device. Your version is now “{{name}}”.',
};
