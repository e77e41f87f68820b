import Camera from 'lucide-react-native/icons/camera';
import Glasses from 'lucide-react-native/icons/glasses';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sun from 'lucide-react-native/icons/sun';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QualityDefectBadge } from '@components/camera/PhotoBadges';
import { ViewablePhoto } from '@components/domain/ViewablePhoto';
import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { Card } from '@components/ui/Card';
import { EmptyState } from '@components/ui/EmptyState';
import { Icon } from '@components/ui/Icon';
import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { findPhoto, type Media } from '@models/media';
import { radii } from '@theme/layout';
import { CameraBlockedNotice } from './CameraBlockedNotice';
import { CaptureFooter } from './CaptureFooter';
import { StepHeading } from './StepHeading';
import { StepLayout } from './StepLayout';
import { usePackageCamera } from './usePackageCamera';
import type { StepProps } from './usePackageEditor';

const TIPS = [
  { name: 'light', icon: Sun },
  { name: 'face', icon: Glasses },
  { name: 'alone', icon: UserRound },
] as const;

function ProfileGuide(): ReactNode {
  const { t } = useTranslation('editor');
  return (
    <>
      <EmptyState icon={ScanFace} title={t('profile.heading')} message={t('profile.message')} />
      <Card>
        {TIPS.map(({ name, icon }) => (
          <Row key={name}>
            <Icon icon={icon} color="primaryForeground" size={18} />
            <Text variant="bodySmall" style={styles.tip}>
              {t(`profile.tips.${name}`)}
            </Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

function ProfilePhoto({ photo }: { photo: Media }): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  return (
    <>
      <Row justify="space-between" wraps>
        <StepHeading title={t('profile.doneHeading')} message={t('profile.doneMessage')} />
        {photo.qualityDefect && <QualityDefectBadge defect={photo.qualityDefect} />}
      </Row>
      <ViewablePhoto
        mediaId={photo.id}
        label={t('common:mediaKind.profile')}
        variant="content"
        style={styles.photo}
      />
    </>
  );
}

export function ProfileStep({ editor }: StepProps): ReactNode {
  const { t } = useTranslation('editor');
  const camera = usePackageCamera(editor.details.id);
  const photo = findPhoto(editor.details.media, 'profile');
  const cameraButton = {
    icon: Camera,
    label: t(photo ? 'profile.retake' : 'profile.open'),
    isDisabled: camera.blocker !== null,
    onPress: () => camera.open('profile'),
  };
  const footer = photo ? (
    <ButtonRow>
      <Button variant="secondary" fills {...cameraButton} />
      <Button label={t('next')} onPress={editor.openNextStep} fills />
    </ButtonRow>
  ) : (
    <CaptureFooter editor={editor} cameraButton={cameraButton} />
  );
  return (
    <StepLayout editor={editor} footer={footer}>
      {camera.blocker && <CameraBlockedNotice blocker={camera.blocker} fills={!photo} />}
      {photo && <ProfilePhoto photo={photo} />}
      {!photo && !camera.blocker && <ProfileGuide />}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  tip: { flex: 1 },
  photo: { width: '100%', aspectRatio: 3 / 4, borderRadius: radii.card },
});
