export const cast = {
  button: 'Cast',
  title: 'Show on a TV',
  sameNetwork: 'Connect the TV to the same Wi‑Fi',
  otherOptions: 'See other options',
  cameraNotice:
    'The TV follows your phone around a 3D copy of the house. To show the camera image too, use screen mirroring.',
  stop: 'Stop casting',
  status: { connecting: 'Connecting…', casting: 'Casting', reconnecting: 'Reconnecting…' },
  statusDetail: {
    connecting: 'Waiting for the TV to answer.',
    casting: 'The TV follows this screen until you leave it.',
    reconnecting: 'The TV isn’t answering. Check that both are online.',
  },
  receivers: {
    title: 'Google Cast',
    searching: 'Looking for TVs',
    failed: 'We couldn’t connect to {{name}}. Try again, or use the TV’s browser.',
  },
  browser: {
    title: 'Use the TV’s browser',
    subtitle: 'Fills the TV. You enter a short code.',
    openStep: 'In the TV’s browser, open {{address}}',
    codeStep: 'Enter the code that the TV shows.',
    code: 'TV code',
    codeHint: '{{length}} digits',
    connect: 'Connect',
  },
  mirroring: {
    title: 'Screen mirroring',
    subtitle: 'Shows this phone’s whole screen.',
    controlCenterStep: 'Swipe down from the top right corner to open Control Center.',
    chooseTvStep: 'Tap Screen Mirroring and choose your TV.',
    settingsStep: 'Choose your TV in the cast settings, then come back here.',
    openSettings: 'Open cast settings',
    noSettings: 'Look for Cast or Smart View in your phone’s quick settings.',
  },
};
