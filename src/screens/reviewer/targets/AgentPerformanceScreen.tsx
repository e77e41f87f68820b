// SCAFFOLD
import type { ReactNode } from 'react';

export function AgentPerformanceScreen(): ReactNode {
  return null;
}
