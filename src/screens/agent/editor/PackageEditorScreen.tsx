// SCAFFOLD
import type { ReactNode } from 'react';

export function PackageEditorScreen(): ReactNode {
  return null;
}
