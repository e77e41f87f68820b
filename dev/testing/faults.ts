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

/** Refuses each pushed item of entity. Returns a function that removes the stub. */
export function refuseEntity(
  backend: FakeBackend,
  entity: Schemas['PushEntity'],
  code: string,
): () => void {
  return backend.stub('POST /sync/push', ({ body }) => {
    const request = body as Schemas['PushRequest'];
    const { epoch, results } = backend.store.push({
      ...request,
      items: request.items.filter((item) => item.entity !== entity),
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
