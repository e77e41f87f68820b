import type { QueryKey } from '@tanstack/react-query';

/** The first element of a key decides what invalidates the query; see useQueryInvalidation. */
export const queryKeys = {
  /** Read from the device database. */
  local: (...key: unknown[]): QueryKey => ['local', ...key],
  /** Read from the server. */
  remote: (...key: unknown[]): QueryKey => ['remote', ...key],
  /** Never invalidated: a media id names fixed bytes. */
  photo: (...key: unknown[]): QueryKey => ['photo', ...key],
};
