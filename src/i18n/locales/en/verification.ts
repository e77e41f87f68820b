export const verification = {
  verifyNow: 'Verify now',
  verifyAgain: 'Verify again',
  active: 'Active',
  notFound: 'Not found',
  kinds: { bvn: 'BVN', nin: 'NIN', cac: 'CAC' },
  checkedAt: 'Checked {{time}}, with the provider’s signed consent',
  progress: {
    checking: {
      title: 'Checking the records…',
      message: 'You can carry on. The result will appear here.',
    },
    offline: {
      title: 'No signal',
      message: 'The check will run when signal returns.',
    },
    wifi_only: {
      title: 'Waiting for Wi-Fi',
      message: '“Wi-Fi only” is holding the check.',
    },
  },
  matchingFields: { fullName: 'The name matches.', dob: 'The date of birth matches.' },
  reasons: {
    not_found: {
      title: 'No {{kind}} record has this number.',
      message: 'A digit may be wrong. Ask the provider and enter it again.',
    },
    name_mismatch: {
      title: 'The name differs from the {{kind}} record.',
      message: 'Check the number, and ask which name they registered with.',
    },
    partial_name_match: {
      title: 'The name only partly matches the {{kind}} record.',
      message: 'Check the spelling of each name against the ID.',
    },
    dob_mismatch: {
      title: 'The date of birth differs from the {{kind}} record.',
      message: 'Check the date with the provider before you leave.',
    },
    dob_transposed: {
      title: 'The date of birth differs from the {{kind}} record.',
      message: 'Check that you typed the day first, then the month.',
    },
    business_name_mismatch: {
      title: 'The business name differs from the CAC record.',
      message: 'Check the number, the RC or BN choice, and the name on the certificate.',
    },
    business_inactive: {
      title: 'The CAC does not list this business as active.',
      message: 'You can still submit it for the reviewer to decide.',
    },
    partner_unavailable: {
      title: 'The records cannot be reached right now.',
      message: 'You can still submit. The check runs again by itself.',
    },
    package_limit_reached: {
      title: 'This package has used all its on-site checks.',
      message: 'The numbers will be checked when you submit.',
    },
    daily_limit_reached: {
      title: 'You have used all of today’s on-site checks.',
      message: 'The numbers will be checked when you submit.',
    },
  },
} as const;
