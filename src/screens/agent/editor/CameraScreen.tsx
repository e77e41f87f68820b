import type { ReactNode } from 'react';

import { CameraCapture } from '@components/camera/CameraCapture';
import { usePackageDetails } from '@hooks/queries/usePackageDetails';
import { useAgentContext } from '@hooks/useServices';
import { MAX_PORTFOLIO_COUNT } from '@models/checklist';
import { listPortfolioPhotos } from '@models/media';
import type { StackScreenProps } from '@navigation/routes';
import { addPackagePhoto } from '@services/packages/editPackage';

export function CameraScreen({ navigation, route }: StackScreenProps<'Camera'>): ReactNode {
  const { packageId, kind } = route.params;
  const context = useAgentContext();
  const media = usePackageDetails(packageId).data?.media ?? [];
  const mediaIds = listPortfolioPhotos(media).map(({ id }) => id);
  // A save can finish after the agent has left, and must not close the editor then.
  const closeCamera = () => navigation.isFocused() && navigation.goBack();
  return (
    <CameraCapture
      kind={kind}
      series={kind === 'portfolio' ? { mediaIds, maxCount: MAX_PORTFOLIO_COUNT } : undefined}
      onCapture={(photo) => addPackagePhoto(context, packageId, photo)}
      onClose={closeCamera}
    />
  );
}
