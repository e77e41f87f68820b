import { NetworkError } from '@api/errors';
import { createQueryClient } from './queryClient';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

function runFailingQuery(error: Error): Promise<void> {
  return createQueryClient().prefetchQuery({
    queryKey: ['failing'],
    queryFn: () => Promise.reject(error),
  });
}

it('logs only the root cause of an unexpected query error', async () => {
  await runFailingQuery(new Error('params: 22000004821', { cause: new Error('no such table') }));

  expect(jest.mocked(console.error).mock.calls).toEqual([['query failed: Error: no such table']]);
});

it('logs an unexpected mutation error', async () => {
  const client = createQueryClient();
  const mutationFn = () => Promise.reject(new Error('no such table'));

  await Promise.allSettled([client.getMutationCache().build(client, { mutationFn }).execute(null)]);

  expect(console.error).toHaveBeenCalledWith('mutation failed: Error: no such table');
});

it('does not log a network error', async () => {
  await runFailingQuery(new NetworkError(true));

  expect(console.error).not.toHaveBeenCalled();
});
