// SCAFFOLD
import type { ReactNode } from 'react';

export function DeletionRequestsScreen(): ReactNode {
  return null;
}
