// SCAFFOLD
import type { ReactNode } from 'react';

export function TodaysRevisits(): ReactNode {
  return null;
}
