import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenModal } from '@components/ui/FullScreenModal';
import { CameraCapture } from './CameraCapture';
import type { CameraOptions } from './useCameraSession';

/** The camera above a form, which keeps its state. */
export function CameraModal({
  isOpen,
  ...options
}: CameraOptions & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <FullScreenModal
      isOpen={isOpen}
      label={t(`mediaKind.${options.kind}`)}
      onClose={options.onClose}
    >
      <CameraCapture {...options} />
    </FullScreenModal>
  );
}
