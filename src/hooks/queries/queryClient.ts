import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { logUnexpectedError } from '@utils/errors';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logUnexpectedError('query', error) }),
    mutationCache: new MutationCache({ onError: (error) => logUnexpectedError('mutation', error) }),
    defaultOptions: {
      // The default network mode would pause local queries and mutations while offline.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      // A finished mutation holds its input, which can be a password.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
