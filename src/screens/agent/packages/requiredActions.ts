import CircleAlert from 'lucide-react-native/icons/circle-alert';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { StatusAppearance } from '@components/ui/Badge';
import { formatDuration } from '@i18n/format';
import { i18n } from '@i18n/i18n';
import type { PackageSummary, RequiredAction } from '@models/packageSummary';
import { describeSyncFailure } from '@services/describeSyncFailure';

export const ACTION_APPEARANCES: Record<RequiredAction['kind'], StatusAppearance> = {
  conflict: { icon: GitCompareArrows, color: 'warning' },
  refused: { icon: CircleAlert, color: 'error' },
  returned: { icon: Undo2, color: 'warning' },
  reopened: { icon: Undo2, color: 'warning' },
  visit_expiring: { icon: Hourglass, color: 'primaryForeground' },
};

export function describeRequiredAction(action: RequiredAction, summary: PackageSummary): string {
  switch (action.kind) {
    case 'conflict':
      return i18n.t('conflict', { ns: 'packages' });
    case 'refused':
      return describeSyncFailure(action.failure, true);
    case 'visit_expiring':
      return i18n.t('visitExpiring', {
        ns: 'packages',
        duration: formatDuration(action.remainingMs),
      });
    case 'returned':
    case 'reopened':
      return summary.reviewReason ?? '';
  }
}
