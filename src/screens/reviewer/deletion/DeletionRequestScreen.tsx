// SCAFFOLD
import type { ReactNode } from 'react';

export function DeletionRequestScreen(): ReactNode {
  return null;
}
