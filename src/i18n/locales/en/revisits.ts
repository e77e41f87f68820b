export const revisits = {
  calendar: { eventTitle: 'Revisit: {{businessName}}' },
} as const;
