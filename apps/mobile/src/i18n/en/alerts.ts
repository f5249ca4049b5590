export const alerts = {
  title: 'Notifications',
  channels: { newJobs: 'New jobs', changes: 'Changes to jobs' },
  silent: { desk: 'No sound until you click this page', touch: 'Tap for sound' },
  open: 'Open',
  turnOn: 'Turn on',
  openSettings: 'Open settings',
  warning: 'Notifications are off, so you only hear of jobs while the app is open.',
  status: {
    granted: 'Allowed',
    muted: 'Silenced',
    denied: 'Blocked',
    undecided: 'Off',
    unavailable: 'Not available',
  },
  help: {
    granted: 'You are told of new, changed and cancelled jobs.',
    muted: 'Job alerts are silenced on this phone, so you may miss one.',
    denied: 'Allow notifications in your phone’s settings, or in your browser’s settings for this site.',
    undecided: 'Turn them on to hear of jobs while the app is closed.',
    unavailable:
      'Browsers need an https address for this. On an iPhone, also add the app to the Home Screen.',
  },
} as const;
