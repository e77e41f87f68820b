// SCAFFOLD
import type { ReactNode } from 'react';

export function TerritoryDetailScreen(): ReactNode {
  return null;
}
