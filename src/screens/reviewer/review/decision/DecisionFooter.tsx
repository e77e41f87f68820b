import type { ReactNode } from 'react';

import type { DecisionKind, PackageReview } from '@models/review';
import { ApproveSheet } from './ApproveSheet';
import { DecisionActions } from './DecisionActions';
import { RejectSheet } from './RejectSheet';
import { ReturnSheet } from './ReturnSheet';
import { useDecision } from './useDecision';

interface DecisionFooterProps {
  review: PackageReview;
  onDecided: (kind: DecisionKind) => void;
}

/** The sheets stay mounted, so a typed reason survives closing one to look at a photo again. */
export function DecisionFooter({ review, onDecided }: DecisionFooterProps): ReactNode {
  const controller = useDecision(review, onDecided);
  return (
    <>
      <DecisionActions review={review} onChoose={controller.openSheet} />
      <ApproveSheet review={review} controller={controller} />
      <ReturnSheet review={review} controller={controller} />
      <RejectSheet review={review} controller={controller} />
    </>
  );
}
