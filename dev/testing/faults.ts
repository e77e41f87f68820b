/** Handlers that make the fake backend fail. */
import { AxiosError } from 'axios';

import type { FakeBackend, FakeHandler } from '@dev/fakes/fakeBackend';
import type { Schemas } from '@models/apiTypes';

export function failWithTimeout(): never {
  throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
}

/** The server handles the request, but its response never arrives. */
export const dropResponse: FakeHandler = async (_request, respond) => {
  await respond();
  return failWithTimeout();
};

const DEPENDENCY_ORDER: Schemas['PushEntity'][] = ['provider', 'visit', 'package'];

/**
 * Refuses each pushed item of entity and, as the server would, of the entities that depend on it.
 * Returns a function that removes the stub.
 */
export function refuseEntity(
  backend: FakeBackend,
  entity: Schemas['PushEntity'],
  code: string,
): () => void {
  const refusedEntities = DEPENDENCY_ORDER.includes(entity)
    ? DEPENDENCY_ORDER.slice(DEPENDENCY_ORDER.indexOf(entity))
    : [entity];
  return backend.stub('POST /sync/push', ({ body }) => {
    const request = body as Schemas['PushRequest'];
    const { epoch, results } = backend.store.push({
      ...request,
      items: request.items.filter((item) => !refusedEntities.includes(item.entity)),
    });
    const refusal = { status: 'refused', error: { code, message: code, fields: [] }, current: {} };
    return {
      status: 422,
      data: {
        epoch,
        results: request.items.map(
          ({ id }) => results.find((result) => result.id === id) ?? { id, ...refusal },
        ),
      },
    };
  });
}
