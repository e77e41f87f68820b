import { expect } from '@playwright/test';

import type { ApiClient } from '@api/client';
import { fetchMediaContent } from '@api/endpoints/media';
import { storedProgress } from '@db/repositories/profileRepository';
import { issues } from '@db/schema/issues';
import { messages } from '@db/schema/messages';
import { packages } from '@db/schema/packages';
import { providers } from '@db/schema/providers';
import { revisits } from '@db/schema/revisits';
import { visits } from '@db/schema/visits';
import type { TestPhone } from '@dev/testing/testPhone';
import { groupBy } from '@utils/collections';
import type { AgentLedger } from './ledger';

async function pullSyncedRows({ agent }: TestPhone) {
  const { reader } = agent.database;
  await agent.syncEngine.sync();
  const packageRows = await reader.select().from(packages).orderBy(packages.id);
  return {
    providers: await reader.select().from(providers).orderBy(providers.id),
    visits: await reader.select().from(visits).orderBy(visits.id),
    packages: packageRows.flatMap((row) => row.serverCopy ?? []),
    conflictCount: packageRows.filter((row) => row.hasConflict || row.state === 'queued').length,
    revisits: await reader.select().from(revisits).orderBy(revisits.id),
    issues: await reader.select().from(issues).orderBy(issues.id),
    messages: await reader.select().from(messages).orderBy(messages.sequence),
    progress: await storedProgress.read(reader),
  };
}

/** newPhone has only ever pulled, so it holds exactly the server's rows. */
export async function expectAgreementWithServer(
  phone: TestPhone,
  newPhone: TestPhone,
): Promise<void> {
  // A verification result can commit between the two pulls.
  await expect(async () => {
    expect(await pullSyncedRows(phone)).toEqual(await pullSyncedRows(newPhone));
  }).toPass({ timeout: 20_000 });
}

export async function expectLedgerOnServer(
  ledger: AgentLedger,
  newPhone: TestPhone,
  reviewerApi: ApiClient,
): Promise<void> {
  const { account, device } = newPhone.agent;
  // Only a reviewer can download the identity documents of a decided package.
  const downloadDigest = async (mediaId: string) =>
    device.crypto.computeSha256(await fetchMediaContent(reviewerApi, mediaId, false));
  const rows = await pullSyncedRows(newPhone);
  const ownProviders = rows.providers.filter(
    (row) => row.createdBy === account.id && !row.externalPlaceId,
  );
  const ownVisits = rows.visits.filter((row) => row.agentId === account.id);
  const visitsByProvider = groupBy(ownVisits, (row) => row.providerId);
  const stored: AgentLedger = {
    businessNames: new Map(ownProviders.map((row) => [row.id, row.businessName])),
    visitCounts: new Map([...visitsByProvider].map(([id, group]) => [id, group.length])),
    packageIds: new Set(rows.packages.map((row) => row.id)),
    revisitIds: new Set(rows.revisits.map((row) => row.id)),
    messageBodies: rows.messages.map((row) => row.body),
    retakenMediaIds: ledger.retakenMediaIds,
    submissionCounts: new Map(),
    photoDigests: new Map(),
    issueDigests: new Map(),
  };
  for (const { id, events, media } of rows.packages.filter((row) => row.submittedAt)) {
    stored.submissionCounts.set(id, events.filter((event) => event.kind === 'submitted').length);
    stored.photoDigests.set(
      id,
      await Promise.all(
        media.map((photo) =>
          !photo.isUploaded && ledger.retakenMediaIds.has(photo.id)
            ? photo.sha256
            : downloadDigest(photo.id),
        ),
      ),
    );
  }
  // The server opens an issue without a photo when an onboarded provider is renamed.
  for (const { id, mediaId } of rows.issues.filter((row) => row.mediaId)) {
    stored.issueDigests.set(id, await downloadDigest(mediaId ?? ''));
  }
  expect(stored).toEqual(ledger);
}
