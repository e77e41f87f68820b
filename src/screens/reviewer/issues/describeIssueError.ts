import { hasStatus } from '@api/errors';
import { i18n } from '@i18n/i18n';
import { describeError } from '@services/describeError';

export function describeIssueError(error: unknown): string {
  return hasStatus(error, 409) ? i18n.t('issues:review.alreadyResolved') : describeError(error);
}
