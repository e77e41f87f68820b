export const checkIn = {
  checkIn: 'Check in',
  tryAgain: 'Try again',
  away: '{{distance}} away',
  accuracy: 'accurate to {{distance}}',
  inside: 'Inside {{territory}}',
  outside: 'Outside your territory',
  secondsLeft: '{{count}} s left',
  notSaved: 'The check-in was not saved',
  range: {
    locating: 'Finding your position',
    no_fix: 'No GPS position',
    low_accuracy: 'Weak GPS',
    too_far: 'Out of range',
    outside_territory: 'Outside your territory',
    accepted: 'In range',
  },
  states: {
    locating: {
      title: 'Finding your position',
      message: 'This is quickest outdoors, away from walls and roofs. It needs no signal.',
    },
    no_fix: {
      title: 'No GPS position',
      message: 'Step into the open and try again.',
      draftMessage:
        'Step into the open and try again. Or fill in the package now, and check in before you submit it.',
    },
    low_accuracy: {
      title: 'Waiting for better GPS',
      message:
        'Step into the open if you can. If it does not improve, this position is used and the check-in is flagged as low accuracy.',
    },
    too_far: {
      title: 'You are {{distance}} away',
      message:
        'Move within {{radius}} of {{name}}, or log a reason. Operations will see the check-in as flagged.',
    },
    outside_territory: {
      title: 'You are {{distance}} away',
      message:
        'Move inside your territory, or log a reason. Operations will see the check-in as flagged.',
    },
    accepted: { title: 'You are in range', message: 'Saving your check-in.' },
  },
  blockers: {
    denied: {
      title: 'Allow location',
      summary: 'Tabbas is not allowed to use your location.',
      androidMessage:
        'Tabbas uses your location to find businesses near you and to confirm your visits. Tap Allow location, then choose “While using the app”.',
      iosMessage:
        'Tabbas uses your location to find businesses near you and to confirm your visits. Tap Allow location, then choose “Allow While Using App”.',
      action: 'Allow location',
    },
    blocked: {
      title: 'Location access is off',
      summary: 'Location access is off for Tabbas.',
      androidMessage:
        'Check-in and nearby search need your location. Open settings, tap Permissions, then Location, and choose “Allow only while using the app”.',
      iosMessage:
        'Check-in and nearby search need your location. Open settings, tap Location and choose “While Using the App”.',
      action: 'Open settings',
    },
    approximate: {
      title: 'Precise location is off',
      summary: 'Tabbas has only your approximate location.',
      androidMessage:
        'An approximate location can be kilometres out. Open settings, tap Permissions, then Location, and turn on precise location.',
      iosMessage:
        'An approximate location can be kilometres out. Open settings, tap Location and turn on Precise Location.',
      action: 'Open settings',
    },
    location_off: {
      title: 'Location is turned off',
      summary: 'Location is turned off on this phone.',
      androidMessage: 'Swipe down from the top of the screen and turn on Location.',
      iosMessage: 'In Settings, tap Privacy & Security and turn on Location Services.',
      action: 'Try again',
    },
  },
  reasons: {
    label: 'Reason',
    log: 'Log reason',
    presetsLabel: 'Common reasons',
    returnedHint: 'Your first visit stays as the onboarding location.',
    otherTitle: 'Why check in from here?',
    otherRequired: 'Write a short reason.',
    save: 'Save check-in',
    presets: {
      wrong_pin: 'Pin is in the wrong place',
      provider_moved: 'Provider has moved',
      returned_package: 'Fixing a returned package',
      road_closed: 'Road closed',
      job_site: 'Met at a job site',
      other: 'Other',
    },
  },
  movePin: {
    title: 'Move the pin here?',
    message:
      'If you are standing at the business, move its pin so that later visits are in range. This one stays flagged.',
    move: 'Move pin here',
    keep: 'Keep the pin',
  },
  result: {
    title: 'Checked in',
    flaggedTitle: 'Flagged: {{reason}}',
    message: 'Your visit to {{name}} is saved.',
    flaggedMessage: 'Operations will see this reason. The check-in still counts for a package.',
    pinMoved: 'The pin is now where you are standing.',
  },
} as const;
