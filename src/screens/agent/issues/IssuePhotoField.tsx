import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { CameraModal } from '@components/camera/CameraModal';
import { Button } from '@components/ui/Button';
import { FieldLabel } from '@components/ui/Field';
import { Column, Row } from '@components/ui/Stack';
import { useViews } from '@hooks/useServices';
import type { NewPhoto } from '@models/media';
import { encodeJpegUri } from '@services/media/photos';
import { radii } from '@theme/layout';

interface IssuePhotoFieldProps {
  photo: NewPhoto | null;
  onChange: (photo: NewPhoto | null) => void;
}

export function IssuePhotoField({ photo, onChange }: IssuePhotoFieldProps): ReactNode {
  const { t } = useTranslation(['issues', 'common']);
  const { Image } = useViews();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const thumbnailUri = useMemo(() => photo && encodeJpegUri(photo.thumbnail), [photo]);
  const cameraButton = (
    <Button
      variant="secondary"
      icon={Camera}
      label={t(photo ? 'form.retakePhoto' : 'form.addPhoto')}
      isCompact={photo !== null}
      onPress={() => {
        Keyboard.dismiss();
        setIsCameraOpen(true);
      }}
    />
  );
  return (
    <Column gap={6}>
      <FieldLabel>{t('form.photo')}</FieldLabel>
      {thumbnailUri ? (
        <Row>
          <Image
            uri={thumbnailUri}
            label={t('common:mediaKind.issue')}
            contentFit="cover"
            style={styles.thumbnail}
          />
          <Column gap={8} fills>
            {cameraButton}
            <Button
              variant="destructive"
              icon={Trash}
              label={t('form.removePhoto')}
              isCompact
              onPress={() => onChange(null)}
            />
          </Column>
        </Row>
      ) : (
        cameraButton
      )}
      <CameraModal
        isOpen={isCameraOpen}
        kind="issue"
        onCapture={onChange}
        onClose={() => setIsCameraOpen(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 128, height: 96, borderRadius: radii.input },
});
