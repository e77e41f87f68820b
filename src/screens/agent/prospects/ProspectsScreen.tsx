// SCAFFOLD
import type { ReactNode } from 'react';

export function ProspectsScreen(): ReactNode {
  return null;
}
