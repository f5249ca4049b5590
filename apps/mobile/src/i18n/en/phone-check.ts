export const phoneCheck = {
  title: 'Check this phone',
  hint: 'Sends a test alert, and tries all that a job depends on.',
  progress: '{{passed}} of {{total}} in order',
  waiting: 'This can take a few seconds.',
  copy: 'Copy the result',
  heard: 'I heard it',
  unheard: 'I heard nothing',
  testSound: { title: 'Test sound', body: 'A new job will sound like this.' },
  offer: {
    title: 'Will a job wake you?',
    message: 'Try the alerts and the GPS now. It takes a minute.',
    skip: 'Not now',
  },
  check: {
    push: 'Notifications',
    sound: 'Sound',
    location: 'Precise location',
    background: 'Location in the background',
    battery: 'Battery saving',
    clock: 'Clock',
    connection: 'Connection',
  },
  verdict: { passed: 'In order', failed: 'Needs attention', open: 'Not tried', trying: 'Trying…' },
  remedy: {
    openSettings: 'Open settings',
    turnOn: 'Turn on',
    continue: 'Continue',
    start: 'Start the test',
    play: 'Play the sound',
  },
  finding: {
    push_arrived: 'A test alert from the server has arrived.',
    push_undecided: 'Turn them on to hear of jobs while the app is closed.',
    push_denied: 'They are blocked. Allow them in the settings for this app or this site.',
    push_unavailable:
      'This browser has none. It needs an https address and, on an iPhone, the app on the Home Screen.',
    push_no_device:
      'This device could not sign up with its push service, so alerts come only while the app is open. Try on another network, and tell your administrator if it persists.',
    push_not_set_up:
      'The server is not set up to alert this kind of phone, so alerts come only while the app is open. Tell your administrator.',
    push_refused: 'The push service refused the server’s key. Tell your administrator.',
    push_busy: 'The push service did not answer the server. Try again in a minute.',
    push_lost:
      'The test alert was sent, and has not arrived. Let the app use data in the background, and turn off any VPN.',

    sound_heard: 'You heard the alert.',
    sound_untried: 'Play it at the volume that you work with.',
    sound_played: 'Did you hear the alert?',
    sound_unheard:
      'Turn the volume up and silent mode off. Under Do Not Disturb or a Focus, make this app an exception.',
    sound_muted: 'Job alerts are silenced. Turn on their sound in the app’s notification settings.',
    sound_needs_notifications: 'Turn on notifications first.',

    location_precise: 'The GPS has found you.',
    location_undecided:
      'During a ride, your position goes to your dispatcher, the assistance company and the passenger, also while the app is behind another or the screen is locked. It measures the kilometres too.',
    location_denied: 'Location is off. Turn it on for the device, and allow it for this app or this site.',
    location_approximate: 'It is only approximate. Turn on precise location for this app.',
    location_weak: 'No precise position was found. Try again outdoors.',

    background_passed: 'Positions kept coming with the app out of sight.',
    background_untried: 'Rides are followed with the screen locked. This test sends no position.',
    background_running: 'Lock the screen now, count to 30, and come back.',
    background_failed:
      'No position came while the app was out of sight. Lift its battery limits, and let it run in the background.',
    background_needs_location: 'Allow location first.',
    background_browser:
      'A browser stops sending your position when it is out of sight. Keep it in front during a ride, or use the phone app.',

    battery_off: 'Nothing holds the app back.',
    battery_saver: 'Power saving is on, and can delay alerts and positions. Turn it off while you work.',
    battery_restricted: 'Android may put the app to sleep. Under Battery, choose Unrestricted.',

    clock_right: 'It agrees with the server’s.',
    clock_wrong: 'It is over 2 minutes off. Set the date and time to automatic.',

    connection_live: 'The server answers, and changes arrive at once.',
    connection_polling:
      'The server answers, but this network blocks live changes, so they can be a minute late. Try another network.',
    connection_none: 'The server does not answer. Check mobile data, Wi-Fi and flight mode.',

    unfinished: 'This could not be tried. Check the connection, and try again in a few minutes.',
  },
  unreachable: {
    no_device: 'Gets no alerts',
    not_set_up: 'Alerts not set up on the server',
    refused: 'Alerts are failing',
    muted: 'Alerts silenced',
  },
} as const;
