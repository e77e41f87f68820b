import { insertIssue } from '@db/repositories/issueRepository';
import { insertMedia } from '@db/repositories/mediaRepository';
import type { Issue } from '@models/issue';
import type { Media, NewPhoto } from '@models/media';
import { type AgentContext, commitAndSync } from '@services/agentContext';
import { buildMediaRow } from '@services/media/photos';
import { enqueueIssue } from '@sync/recordPayloads';
import type { QueueWriter } from '@sync/syncContext';
import { getCurrentTimestamp } from '@utils/time';

export interface NewIssue extends Pick<Issue, 'type' | 'text' | 'providerId'> {
  photo: NewPhoto | null;
}

/** The photo carries providerId, so that erasing the provider erases it too. */
async function storePhoto(
  { crypto, transaction }: QueueWriter,
  photo: NewPhoto,
  providerId: string | null,
): Promise<Media> {
  const media = { ...(await buildMediaRow(crypto, photo)), providerId };
  await insertMedia(transaction, media, photo);
  return media;
}

/** Resolves the id of the new issue. */
export function logIssue(
  context: AgentContext,
  { type, text, providerId, photo }: NewIssue,
): Promise<string> {
  return commitAndSync(context, async (writer) => {
    const media = photo && (await storePhoto(writer, photo, providerId));
    const issue: Issue = {
      id: writer.crypto.generateUuid(),
      providerId,
      mediaId: media?.id ?? null,
      type,
      text: text.trim(),
      state: 'open',
      createdAt: getCurrentTimestamp(),
      acknowledgedAt: null,
      resolvedAt: null,
      resolutionNote: null,
    };
    await insertIssue(writer.transaction, issue);
    await enqueueIssue(writer, issue, media);
    return issue.id;
  });
}
