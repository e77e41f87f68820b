// SCAFFOLD
import type { ReactNode } from 'react';

export function IssueFormScreen(): ReactNode {
  return null;
}
