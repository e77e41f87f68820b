import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VERIFICATION_APPEARANCES, VerificationBadge } from '@components/domain/StatusBadges';
import { Badge } from '@components/ui/Badge';
import { Notice } from '@components/ui/Notice';
import { type CheckResult, findMatchingField } from '@models/identityChecks';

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

/** Explains a mismatch or an error: which field differs, and what to do about it. */
export function CheckNotice({ check }: { check: CheckResult }): ReactNode {
  const { t } = useTranslation('verification');
  const kind = t(`kinds.${check.kind}`);
  const [firstReason = 'partner_unavailable', ...otherReasons] = check.reasons;
  const matchingField = findMatchingField(check);
  const advice = t(`reasons.${firstReason}.message`);
  return (
    <Notice
      icon={CircleAlert}
      color={check.status === 'mismatch' ? 'error' : 'warning'}
      title={[firstReason, ...otherReasons]
        .map((reason) => t(`reasons.${reason}.title`, { kind }))
        .join(' ')}
      message={matchingField ? `${t(`matchingFields.${matchingField}`)} ${advice}` : advice}
    />
  );
}
