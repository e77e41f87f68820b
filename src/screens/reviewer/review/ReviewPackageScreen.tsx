// SCAFFOLD
import type { ReactNode } from 'react';

export function ReviewPackageScreen(): ReactNode {
  return null;
}
