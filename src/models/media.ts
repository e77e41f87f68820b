import type { Schemas } from './apiTypes';

export type MediaKind = Schemas['MediaKind'];
export type MediaSource = Schemas['MediaSource'];
export type QualityDefect = Schemas['QualityDefect'];
export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';

export interface Media {
  id: string;
  packageId: string | null;
  providerId: string | null;
  kind: MediaKind;
  caption: string | null;
  sortOrder: number;
  source: MediaSource;
  /** Set when the agent kept the photo despite a quality warning. */
  qualityDefect: QualityDefect | null;
  sha256: string;
  bytes: number;
  uploadState: UploadState;
  remoteKey: string | null;
  receivedBytes: number;
  createdAt: string;
}

/** A compressed JPEG and its list-sized copy. */
export interface EncodedPhoto {
  content: Uint8Array;
  thumbnail: Uint8Array;
}

export interface NewPhoto extends EncodedPhoto {
  kind: MediaKind;
  source: MediaSource;
  caption?: string | null;
  qualityDefect?: QualityDefect | null;
}
