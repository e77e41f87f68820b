// SCAFFOLD
import type { ReactNode } from 'react';

export function ProviderDetailScreen(): ReactNode {
  return null;
}
