import { i18n } from '@i18n/i18n';
import type { AgentIssue } from '@models/issue';
import { joinDetails } from '@utils/text';

const UNRESOLVED_STATES = ['refused', 'queued', 'open', 'acknowledged'] as const;

/** "1 open · 1 acknowledged" */
export function formatIssueCounts(issues: AgentIssue[]): string {
  const parts = UNRESOLVED_STATES.map((state) => {
    const count = issues.filter((issue) => issue.displayState === state).length;
    return count > 0 && i18n.t(`issues:counts.${state}`, { count });
  });
  return joinDetails(...parts) || i18n.t('issues:counts.none');
}
