import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@components/ui/Button';
import { useLocalMutation } from '@hooks/queries/useMutations';
import type { RequiredAction } from '@models/packageSummary';
import { reopenAtReviewStep } from '@services/packages/decisions';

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
