// SCAFFOLD
import type { ReactNode } from 'react';

export function TerritoryEditorScreen(): ReactNode {
  return null;
}
