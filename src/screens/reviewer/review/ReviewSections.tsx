import type { ReactNode } from 'react';

import type { PackageReview } from '@models/review';
import { AgentSection } from './sections/AgentSection';
import { BusinessSection } from './sections/BusinessSection';
import { ChangesSection } from './sections/ChangesSection';
import { CheckInSection } from './sections/CheckInSection';
import { ConsentSection } from './sections/ConsentSection';
import { HistorySection } from './sections/HistorySection';
import { IdentitySection } from './sections/IdentitySection';
import { DocumentsSection, PortfolioSection } from './sections/PhotoSections';
import { ReasonNotice, ViewersNotice } from './sections/ReviewNotices';
import { RiskSignalsNotice } from './sections/RiskSignalsNotice';

/** In the order in which a reviewer needs them for a decision. */
export function ReviewSections({ review }: { review: PackageReview }): ReactNode {
  return (
    <>
      <ViewersNotice packageId={review.package.id} />
      <ReasonNotice review={review} />
      <RiskSignalsNotice signals={review.riskSignals} hasLinks />
      <ChangesSection review={review} />
      <IdentitySection review={review} />
      <DocumentsSection review={review} />
      {review.visits.map((visit) => (
        <CheckInSection key={visit.id} review={review} visit={visit} />
      ))}
      <PortfolioSection review={review} />
      <BusinessSection review={review} />
      <ConsentSection review={review} />
      <AgentSection review={review} />
      <HistorySection events={review.history} />
    </>
  );
}
