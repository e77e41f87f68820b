// SCAFFOLD
import type { ReactNode } from 'react';

export function IssueDetailScreen(): ReactNode {
  return null;
}
