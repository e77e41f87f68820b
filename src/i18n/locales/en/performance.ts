export const performance = {
  title: 'Performance',
  updated: 'Updated {{timeAgo}}',
  monthTarget: '{{month}} target',
  approved: 'approved',
  awaitingReview: '{{count}} awaiting review',
  queued: '{{count}} queued to send',
  noneAwaiting: 'None awaiting review',
  monthNotStarted: 'Nothing submitted yet',
  variance: {
    none: 'No target',
    zero: 'On pace',
    positive: '{{count}} ahead of pace',
    negative: '{{count}} behind pace',
    firstDay: 'Day one',
    notStarted: 'Not started',
    reached: 'Target reached',
    exceeded: '{{count}} over target',
    missed: '{{count}} short',
  },
  chart: {
    approved: '{{count}} approved',
    submitted: '{{count}} submitted',
    proratedTarget: '{{count}} to be on pace',
    description:
      'Chart for {{month}}. By {{day}}: {{submittedCount}} submitted, {{approvedCount}} approved.',
    targetDescription:
      'The pace for that day is {{proratedCount}} of the target of {{targetCount}}.',
  },
  remaining: {
    label: 'Approvals needed',
    rate: '{{value}} a day',
    detail_one: '{{approvalCount}} to go, last day',
    detail_other: '{{approvalCount}} to go in {{count}} days',
  },
  attainment: {
    label: 'Of the target',
    detail: '{{approvedCount}} of {{targetCount}}',
    none: 'No target was set',
  },
  firstTime: {
    label: 'Approved first time',
    detail: '{{firstTimeCount}} of {{approvedCount}} approved',
    none: 'No approvals yet',
  },
  percentage: '{{value}}%',
  funnel: {
    title: 'From prospect to approval',
    addedCount: 'Prospects added',
    visitedCount: 'Visited',
    submittedCount: 'Submitted',
    approvedCount: 'Approved',
    note: 'Each provider counts once at each step, in the month that the step reached operations.',
  },
  returnReasons: {
    title: 'Why packages came back',
    none: 'No package was returned in {{month}}.',
  },
} as const;
