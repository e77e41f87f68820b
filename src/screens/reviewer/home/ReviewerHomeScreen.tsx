// SCAFFOLD
import type { ReactNode } from 'react';

export function ReviewerHomeScreen(): ReactNode {
  return null;
}
