import type { components } from './apiSchema';

/** The server's request and response types, by schema name. */
export type Schemas = components['schemas'];
