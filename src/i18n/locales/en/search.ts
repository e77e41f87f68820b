export const search = {
  title: 'Search',
  subtitle: 'All territories · latest first',
  placeholder: 'Name, phone or agent',
  packages: 'Packages',
  providers: 'Providers',
  anyState: 'All',
  noMatch: { packages: 'No packages match', providers: 'No providers match' },
  noPhone: 'No phone number',
  hint: 'Try part of a name, a phone number or an agent ID.',
  empty: {
    packages: 'No packages yet',
    providers: 'No providers yet',
    message: 'They appear here as agents send their work.',
  },
  showAll: 'Show all',
  moreRows: 'Search to find the others.',
  omittedRows: 'Search to find the other {{count, number}}.',
} as const;
