// SCAFFOLD
import type { ReactNode } from 'react';

export function ReviewerIssueDetailScreen(): ReactNode {
  return null;
}
