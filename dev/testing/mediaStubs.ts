import type { FakeBackend } from '@dev/fakes/fakeBackend';
import type { Schemas } from '@models/apiTypes';

/** Stubs the upload routes. Returns the received byte count of each media id. */
export function stubMediaUploads(backend: FakeBackend): Map<string, number> {
  const receivedBytesById = new Map<string, number>();
  const buildStatus = (id: string): { data: Schemas['UploadStatus'] } => ({
    data: {
      remoteKey: id,
      uploadUrl: `/media/${id}`,
      receivedBytes: receivedBytesById.get(id) ?? 0,
    },
  });
  backend.stub('POST /media', ({ body }) => buildStatus((body as Schemas['MediaIdentity']).id));
  backend.stub('PUT /media/', ({ route, config }) => {
    const id = route.replace('PUT /media/', '');
    const lastByteIndex = /-(\d+)\//.exec(String(config.headers.get('Content-Range')))?.[1];
    receivedBytesById.set(id, Number(lastByteIndex) + 1);
    return buildStatus(id);
  });
  return receivedBytesById;
}
