import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@components/ui/Badge';
import type { QualityDefect } from '@models/media';

export function QualityDefectBadge({ defect }: { defect: QualityDefect }): ReactNode {
  const { t } = useTranslation('capture');
  return <Badge icon={TriangleAlert} color="warning" label={t(`defects.${defect}`)} />;
}

/** Marks a photo that came from the photo library instead of the camera. */
export function LibraryPhotoBadge(): ReactNode {
  const { t } = useTranslation('capture');
  return <Badge icon={Images} color="textSecondary" label={t('fromLibrary')} />;
}
