// SCAFFOLD
import type { ReactNode } from 'react';

export function ProviderFormScreen(): ReactNode {
  return null;
}
