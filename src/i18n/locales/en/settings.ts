export const settings = {
  title: 'Settings',
  roles: { agent: 'Field agent', reviewer: 'Operations reviewer' },
  agentCode: 'Agent ID',
  territory: 'Territory',
  noTerritory: 'Not assigned yet',
  allTerritories: 'All territories',
  security: 'Security',
  biometrics: {
    title: 'Biometric unlock',
    hint: 'At launch and after 10\u00a0min away',
    unavailable: 'Set up a fingerprint or face in your phone’s settings first',
  },
  device: 'This phone',
  storage: {
    title: 'Storage used',
    photos_zero: 'Encrypted, with no photos',
    photos_one: 'Encrypted, with 1 photo',
    photos_other: 'Encrypted, with {{count}} photos',
  },
  theme: {
    title: 'Theme',
    hint: 'Light is easier to read in sunlight',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  about: 'About',
  mapData: 'Map data',
  version: 'Version',
  password: {
    title: 'Change password',
    current: 'Current password',
    new: 'New password',
    newHint: 'At least {{count}} characters. A few unrelated words work well.',
    confirmation: 'Repeat new password',
    otherPhones: 'You stay signed in here. Any other phone is signed out.',
    offline: 'Changing your password needs signal.',
    changed: 'Password changed',
    errors: {
      required: 'Enter your current password.',
      incorrect: 'This is not your current password.',
      tooShort: 'Use at least {{count}} characters.',
      unchanged: 'Choose a password that differs from your current one.',
      mismatch: 'This does not match the new password.',
    },
  },
  privacy: {
    title: 'Privacy notice',
    hint: 'What is recorded about you',
    agent: {
      headline: 'No background tracking',
      summary:
        'Your location is saved when you check in or pin a provider. It is never read while Tabbas is closed.',
    },
    reviewer: {
      headline: 'What you open is recorded',
      summary:
        'You can see full identity numbers, so the audit log keeps each package you read and each decision you make.',
    },
    sections: {
      location: {
        title: 'Your location',
        body: 'A check-in saves your position, its accuracy, the time and whether your phone reports it as simulated, so that operations knows where each onboarding took place. Find nearby sends your position to search, without saving it. Sorting by distance and planning a route happen on your phone.',
      },
      activity: {
        title: 'Your work',
        body: 'We keep your name, agent ID, sign-ins, last sync time, messages and what you do in the app. We need them to manage your work under your contract, and to meet know-your-customer and anti-money-laundering rules.',
      },
      recipients: {
        title: 'Who sees it',
        body: 'Authorised operations staff. Agents in the same territory see each other’s providers and check-ins. A provider’s details go only to regulated verification partners.',
      },
      decisions: {
        title: 'People make the decisions',
        body: 'A flagged check-in or a mismatch is shown to a reviewer. Nothing is decided automatically about you or a provider.',
      },
      retention: {
        title: 'How long it is kept',
        body: 'Check-ins and packages stay with the provider’s record until it is erased. Messages and the audit log are kept as a record of the work.',
      },
      rights: {
        title: 'Your rights',
        body: 'Under the Nigeria Data Protection Act 2023 you can ask to see, correct or erase your data, and object to its use. You can also complain to the Nigeria Data Protection Commission.',
      },
    },
    controller: 'Responsible for your data',
    controllerUnknown: 'Your operations team',
    controllerUnknownHint: 'Contact details appear here once you have signal.',
  },
} as const;
