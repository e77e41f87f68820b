// SCAFFOLD
import type { ReactNode } from 'react';

export function ReviewerProviderScreen(): ReactNode {
  return null;
}
