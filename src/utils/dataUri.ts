import { toByteArray } from 'base64-js';

/** uri must be a base64 `data:` URI. */
export function decodeDataUri(uri: string): Uint8Array {
  return toByteArray(uri.slice(uri.indexOf(',') + 1));
}
