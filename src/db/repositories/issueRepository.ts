import { and, desc, eq, isNull, or, type SQL } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { issues } from '@db/schema/issues';
import { providers } from '@db/schema/providers';
import { queueItems } from '@db/schema/queue';
import type { AgentIssue, Issue } from '@models/issue';
import { isProviderVisible } from './providerRepository';

export const AGENT_ISSUE_TABLES = [issues, providers, queueItems];

/** Lists the visible issues that match condition: unresolved first, and then newest first. */
export async function listIssues(executor: Executor, condition?: SQL): Promise<AgentIssue[]> {
  const rows = await executor
    .select({ issue: issues, provider: providers, queueItem: queueItems })
    .from(issues)
    .leftJoin(providers, eq(providers.id, issues.providerId))
    .leftJoin(queueItems, eq(queueItems.entityId, issues.id))
    .where(and(or(isNull(providers.id), isProviderVisible), condition))
    .orderBy(eq(issues.state, 'resolved'), desc(issues.createdAt));
  return rows.map(({ issue, provider, queueItem }) => {
    const queueState = queueItem?.isRefused ? 'refused' : 'queued';
    return { ...issue, provider, displayState: queueItem ? queueState : issue.state };
  });
}

export async function findIssue(executor: Executor, issueId: string): Promise<AgentIssue | null> {
  const [issue] = await listIssues(executor, eq(issues.id, issueId));
  return issue ?? null;
}

export async function insertIssue(transaction: Executor, issue: Issue): Promise<void> {
  await transaction.insert(issues).values(issue);
}
