import type { Schemas } from './apiTypes';

export type MediaKind = Schemas['MediaKind'];
export type MediaSource = Schemas['MediaSource'];
export type QualityDefect = Schemas['QualityDefect'];
export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';

export const PHOTO_LONG_EDGE_PX = 1600;
export const MAX_CAPTION_LENGTH = 120;
export const DOCUMENT_KINDS = ['nin_card', 'bvn_slip', 'cac_doc'] as const;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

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

/** For a kind of which a package holds at most one photo. */
export function findPhoto(media: Media[], kind: MediaKind): Media | undefined {
  return media.find((item) => item.kind === kind);
}

export function listPortfolioPhotos(media: Media[]): Media[] {
  return media.filter((item) => item.kind === 'portfolio');
}

export function hasCaption({ caption }: Media): boolean {
  return Boolean(caption?.trim());
}
