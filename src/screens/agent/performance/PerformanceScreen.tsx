// SCAFFOLD
import type { ReactNode } from 'react';

export function PerformanceScreen(): ReactNode {
  return null;
}
