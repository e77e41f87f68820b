// SCAFFOLD
import type { ReactNode } from 'react';

export function RequestDeletionScreen(): ReactNode {
  return null;
}
