// SCAFFOLD
import type { ReactNode } from 'react';

export function TerritoriesScreen(): ReactNode {
  return null;
}
