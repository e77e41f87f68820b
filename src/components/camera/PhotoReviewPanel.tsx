import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Moon from 'lucide-react-native/icons/moon';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@components/ui/Badge';
import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { IconTile } from '@components/ui/IconTile';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { FieldMessage } from '@components/ui/TextField';
import { type FrameShape, isDocumentShape } from '@models/cameraFrame';
import type { CameraPhoto } from '@services/media/encodePhoto';
import { QualityDefectBadge } from './PhotoBadges';
import type { CameraSession } from './useCameraSession';

const DEFECT_ICONS = { blurry: ScanEye, dark: Moon };

interface PhotoReviewPanelProps {
  session: CameraSession;
  photo: CameraPhoto;
  shape: FrameShape;
}

export function PhotoReviewPanel({ session, photo, shape }: PhotoReviewPanelProps): ReactNode {
  const { t } = useTranslation('capture');
  const defect = photo.qualityDefect;
  const qualityResult = defect ?? (isDocumentShape(shape) ? 'document' : shape);
  const retake = { label: t('retake'), icon: Camera, onPress: session.discardPhoto };
  const accept = { isLoading: session.isBusy, onPress: () => session.acceptPhoto(photo) };
  return (
    <>
      <Row aria-live="polite">
        <IconTile
          icon={defect ? DEFECT_ICONS[defect] : CircleCheck}
          color={defect ? 'warning' : 'success'}
        />
        <Column gap={2} fills>
          <Text variant="heading">{t(`qualityResults.${qualityResult}.title`)}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t(`qualityResults.${qualityResult}.message`)}
          </Text>
        </Column>
      </Row>
      <Row gap={8}>
        {defect && <QualityDefectBadge defect={defect} />}
        {qualityResult === 'document' && <Badge icon={Check} color="success" label={t('sharp')} />}
        {defect !== 'dark' && <Badge icon={Check} color="success" label={t('goodLight')} />}
      </Row>
      <FieldMessage error={session.errorMessage} />
      {defect ? (
        <ButtonRow>
          <Button variant="secondary" label={t('useAnyway')} fills {...accept} />
          <Button fills {...retake} />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button variant="secondary" fills {...retake} />
          <Button label={t('usePhoto')} icon={Check} fills {...accept} />
        </ButtonRow>
      )}
    </>
  );
}
