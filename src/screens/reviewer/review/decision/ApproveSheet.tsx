import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VERIFICATION_APPEARANCES } from '@components/domain/StatusBadges';
import { Notice } from '@components/ui/Notice';
import { Column } from '@components/ui/Stack';
import { listUnmatchedChecks } from '@models/review';
import { describeCheck } from '../reviewText';
import { RiskSignalsNotice } from '../sections/RiskSignalsNotice';
import { DecisionSheet } from './DecisionSheet';
import type { DecisionFormProps } from './useDecision';

export function ApproveSheet({ review, controller }: DecisionFormProps): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const unmatchedChecks = listUnmatchedChecks(review);
  const isMatch = review.package.verification === 'match' && unmatchedChecks.length === 0;
  return (
    <DecisionSheet
      kind="approved"
      controller={controller}
      title={t('approve.title')}
      message={t('approve.message', { name: review.provider.businessName })}
      confirm={{
        icon: isMatch ? Check : undefined,
        label: t(isMatch ? 'decision.approved' : 'approve.confirmUnmatched'),
        onPress: () => controller.saveDecision({ decision: 'approved' }),
      }}
    >
      <Column gap={8}>
        {isMatch && <Notice {...VERIFICATION_APPEARANCES.match} title={t('approve.allMatch')} />}
        {unmatchedChecks.map((check) => (
          <Notice
            key={check.kind}
            {...VERIFICATION_APPEARANCES[check.status]}
            title={t('approve.unmatched', {
              kind: t(`identity.checkKind.${check.kind}`),
              status: t(`common:verification.${check.status}`),
            })}
            message={describeCheck(check)}
          />
        ))}
        <RiskSignalsNotice signals={review.riskSignals} />
      </Column>
    </DecisionSheet>
  );
}
