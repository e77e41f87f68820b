import type { ReactNode } from 'react';

import { ProgressBar } from '@components/ui/ProgressBar';
import type { TargetProgress } from '@models/progress';

/** Approvals in front of submissions. Without a target the bar is empty. */
export function TargetBar({
  label,
  progress,
}: {
  label: string;
  progress: TargetProgress;
}): ReactNode {
  const fullCount = progress.targetCount ?? Infinity;
  return (
    <ProgressBar
      label={label}
      fraction={progress.approvedCount / fullCount}
      secondaryFraction={progress.submittedCount / fullCount}
    />
  );
}
