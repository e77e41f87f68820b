import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatusAppearance } from '@components/ui/Badge';
import { Button, type ButtonProps } from '@components/ui/Button';
import { useLocalMutation } from '@hooks/queries/useMutations';
import { formatDuration } from '@i18n/format';
import { i18n } from '@i18n/i18n';
import type { PackageSummary, RequiredAction } from '@models/packageSummary';
import { describeSyncFailure } from '@services/describeSyncFailure';
import { reopenAtReviewStep } from '@services/packages/decisions';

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

interface RequiredActionButtonProps extends Pick<ButtonProps, 'icon' | 'isCompact'> {
  packageId: string;
  kind: RequiredAction['kind'];
}

/** Opens the screen on which the agent resolves the action. */
export function RequiredActionButton({
  packageId,
  kind,
  icon,
  isCompact = true,
}: RequiredActionButtonProps): ReactNode {
  const { t } = useTranslation('packages');
  const navigation = useNavigation();
  // Reopening reorders the list, so a recycled row can have another packageId by the time it ends.
  const reopen = useLocalMutation(reopenAtReviewStep, {
    onSuccess: (step, reopenedId) =>
      navigation.navigate('PackageEditor', { packageId: reopenedId, step }),
  });

  function resolveAction(): void {
    if (kind === 'returned') {
      reopen.mutate(packageId);
    } else if (kind === 'refused') {
      navigation.navigate('SyncStatus');
    } else {
      navigation.navigate('PackageEditor', { packageId });
    }
  }

  return (
    <Button
      label={t(`actions.${kind}`)}
      variant={kind === 'returned' ? 'primary' : 'secondary'}
      icon={icon}
      isCompact={isCompact}
      onPress={resolveAction}
    />
  );
}
