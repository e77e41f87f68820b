// SCAFFOLD
import type { ReactNode } from 'react';

export function ReviewerIssuesScreen(): ReactNode {
  return null;
}
