import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@components/ui/Badge';
import type { CheckResult } from '@models/identityChecks';
import { VERIFICATION_APPEARANCES, VerificationBadge } from './StatusBadges';

/** The result of one BVN, NIN or CAC check. */
export function CheckBadge({ check }: { check: CheckResult }): ReactNode {
  const { t } = useTranslation('verification');
  if (check.reasons.includes('not_found')) {
    return <Badge {...VERIFICATION_APPEARANCES.mismatch} label={t('notFound')} />;
  }
  if (check.kind === 'cac' && check.status === 'match') {
    return <Badge {...VERIFICATION_APPEARANCES.match} label={t('active')} />;
  }
  return <VerificationBadge status={check.status} />;
}
