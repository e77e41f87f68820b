// SCAFFOLD
import type { ReactNode } from 'react';

export function OperationsLinks(): ReactNode {
  return null;
}
