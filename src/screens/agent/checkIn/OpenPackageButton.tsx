import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ButtonProps } from '@components/ui/Button';
import { useProviderProgress } from '@hooks/queries/useProviderDetails';
import type { ProviderDetails } from '@models/providerProgress';
import type { StackScreenProps } from '@navigation/routes';
import {
  PackageActionButton,
  type PackageRouteName,
} from '@screens/agent/providerDetail/PackageActionButton';

interface OpenPackageButtonProps extends Pick<ButtonProps, 'variant'> {
  details: ProviderDetails;
}

/** Closes the check-in and shows the package, on the screen that opened the check-in if it can. */
export function OpenPackageButton({ details, variant }: OpenPackageButtonProps): ReactNode {
  const navigation = useNavigation<StackScreenProps<'CheckIn'>['navigation']>();
  const { packageAction } = useProviderProgress(details);
  const openPackage = (routeName: PackageRouteName, params: { packageId: string }) => {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name === routeName) {
      navigation.popTo(routeName, params, { merge: true });
    } else {
      navigation.replace(routeName, params);
    }
  };
  return (
    packageAction && (
      <PackageActionButton
        providerId={details.provider.id}
        action={packageAction}
        variant={variant}
        onOpen={openPackage}
      />
    )
  );
}
