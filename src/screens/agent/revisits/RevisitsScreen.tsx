// SCAFFOLD
import type { ReactNode } from 'react';

export function RevisitsScreen(): ReactNode {
  return null;
}
