// SCAFFOLD
import type { ReactNode } from 'react';

export function PrivacyNoticeScreen(): ReactNode {
  return null;
}
