import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/ui/Notice';
import { type CheckResult, findMatchingField } from '@models/identityChecks';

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
