import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default network mode would pause local queries and mutations while offline.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      // A finished mutation holds its input, which can be a password.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
