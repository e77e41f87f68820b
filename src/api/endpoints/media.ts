import type { ApiClient } from '@api/client';
import type { Schemas } from '@models/apiTypes';
import { MINUTE_MS } from '@utils/time';

type UploadStatus = Schemas['UploadStatus'];

// A download is not resumable, and a full photo takes 40 s on slow 2G.
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export function postMedia(
  api: ApiClient,
  data: Schemas['MediaRegistration'],
): Promise<UploadStatus> {
  return api.request({ method: 'POST', url: '/media', data });
}

export function putMediaPart(
  api: ApiClient,
  { uploadUrl, receivedBytes }: UploadStatus,
  content: Uint8Array,
  maxPartBytes: number,
): Promise<UploadStatus> {
  // slice copies: axios would send the whole backing buffer of a subarray.
  const part = content.slice(receivedBytes, receivedBytes + maxPartBytes);
  const contentRange = `bytes ${receivedBytes}-${receivedBytes + part.length - 1}/${content.length}`;
  return api.request({
    method: 'PUT',
    url: uploadUrl,
    data: part.buffer,
    headers: { 'Content-Type': 'image/jpeg', 'Content-Range': contentRange },
  });
}

export async function fetchMediaContent(
  api: ApiClient,
  remoteKey: string,
  thumbnail: boolean,
): Promise<Uint8Array> {
  const buffer = await api.request<ArrayBuffer>({
    url: `/media/${remoteKey}`,
    params: { thumbnail },
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return new Uint8Array(buffer);
}
