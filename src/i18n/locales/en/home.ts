export const home = {
  greeting: 'Hello, {{name}}',
  settings: 'Settings',
  counts: {
    draft: 'Drafts',
    queued: 'Queued',
    submitted: 'Submitted',
    in_review: 'In review',
    returned: 'Returned',
    approved: 'Approved',
    rejected: 'Rejected',
    allTime: 'All time',
  },
  actions: {
    returned: 'Returned: {{reason}}',
    reopened: 'Not sent again yet: {{reason}}',
    refused: 'Not accepted: {{reason}}',
    conflict: '{{reason}}',
    visit_expiring: '{{reason}}',
    showAll: 'Show {{count}} more',
    showFewer: 'Show fewer',
  },
} as const;
