import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@components/ui/Button';
import { useLocalMutation } from '@hooks/queries/useMutations';
import type { PackageAction } from '@models/providerProgress';
import { startPackage } from '@services/packages/packageLifecycle';

export type PackageRouteName = 'PackageEditor' | 'PackageDetail';

interface PackageActionButtonProps extends Pick<ButtonProps, 'variant'> {
  providerId: string;
  action: PackageAction;
  onOpen: (routeName: PackageRouteName, params: { packageId: string }) => void;
}

/** Start, Continue or View, for use in a Row. */
export function PackageActionButton({
  providerId,
  action,
  variant,
  onOpen,
}: PackageActionButtonProps): ReactNode {
  const { t } = useTranslation('providers');
  const start = useLocalMutation(startPackage, {
    onSuccess: (packageId) => onOpen('PackageEditor', { packageId }),
  });
  const runAction = () => {
    if (action.kind === 'start') {
      start.mutate(providerId);
    } else {
      onOpen(action.kind === 'view' ? 'PackageDetail' : 'PackageEditor', {
        packageId: action.packageId,
      });
    }
  };
  return (
    <Button
      variant={variant}
      label={t(`packageAction.${action.kind}`)}
      onPress={runAction}
      isLoading={start.isPending}
      fills
    />
  );
}
