// SCAFFOLD
import type { ReactNode } from 'react';

export function PartnerNumbers(): ReactNode {
  return null;
}
