import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { providers } from '@db/schema/providers';
import { upsertRows } from '@db/upsertRows';
import { buildSearchText, parseSearchTerms, type Provider } from '@models/provider';

/** A deletion request hides the provider and everything that refers to it. */
export const isProviderVisible = eq(providers.deletionRequested, false);

/** Matches the providers that contain every term. Unlike LIKE, instr has no wildcard characters. */
export function buildSearchCondition(searchText: string): SQL | undefined {
  return and(
    ...parseSearchTerms(searchText).map((term) => sql`instr(${providers.searchText}, ${term})`),
  );
}

/** Returns a hidden provider too. */
export async function findProvider(
  executor: Executor,
  providerId: string,
): Promise<Provider | null> {
  const [provider] = await executor.select().from(providers).where(eq(providers.id, providerId));
  return provider ?? null;
}

export async function getProvider(executor: Executor, providerId: string): Promise<Provider> {
  const provider = await findProvider(executor, providerId);
  if (!provider) {
    throw new Error(`provider ${providerId} does not exist`);
  }
  return provider;
}

export async function isProviderOnServer(executor: Executor, providerId: string): Promise<boolean> {
  const [row] = await executor.select().from(providers).where(eq(providers.id, providerId));
  return row?.isOnServer ?? false;
}

export function saveProviders(
  transaction: Executor,
  records: Provider[],
  origin?: { isOnServer: true },
): Promise<void> {
  const rows = records.map((provider) => ({
    ...provider,
    ...origin,
    searchText: buildSearchText(provider),
  }));
  return upsertRows(transaction, providers, rows);
}
