// SCAFFOLD
import type { ReactNode } from 'react';

export function SubmissionConfirmationScreen(): ReactNode {
  return null;
}
