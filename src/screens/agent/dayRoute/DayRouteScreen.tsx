// SCAFFOLD
import type { ReactNode } from 'react';

export function DayRouteScreen(): ReactNode {
  return null;
}
