import type { UseQueryResult } from '@tanstack/react-query';

import { AGENT_ISSUE_TABLES, findIssue, listIssues } from '@db/repositories/issueRepository';
import type { AgentIssue } from '@models/issue';
import { useLocalQuery } from './useLocalQuery';

export function useAgentIssues(): UseQueryResult<AgentIssue[]> {
  return useLocalQuery({
    key: ['issues'],
    tables: AGENT_ISSUE_TABLES,
    load: (executor) => listIssues(executor),
  });
}

/** The data is null once the issue is discarded, or its provider is hidden or erased. */
export function useAgentIssue(issueId: string): UseQueryResult<AgentIssue | null> {
  return useLocalQuery({
    key: ['issue', issueId],
    tables: AGENT_ISSUE_TABLES,
    load: (executor) => findIssue(executor, issueId),
  });
}
