// SCAFFOLD
import type { ReactNode } from 'react';

export function FindNearbyScreen(): ReactNode {
  return null;
}
