// SCAFFOLD
import type { ReactNode } from 'react';

export function PackagesScreen(): ReactNode {
  return null;
}
