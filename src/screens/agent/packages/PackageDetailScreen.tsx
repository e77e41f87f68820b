// SCAFFOLD
import type { ReactNode } from 'react';

export function PackageDetailScreen(): ReactNode {
  return null;
}
