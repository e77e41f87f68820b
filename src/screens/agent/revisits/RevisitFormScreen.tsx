// SCAFFOLD
import type { ReactNode } from 'react';

export function RevisitFormScreen(): ReactNode {
  return null;
}
