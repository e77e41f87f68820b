import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Photo } from '@components/domain/Photo';
import { Button } from '@components/ui/Button';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { FieldMessage } from '@components/ui/TextField';
import { Touchable } from '@components/ui/Touchable';
import type { FrameShape } from '@models/cameraFrame';
import { darkColors } from '@theme/colors';
import { CONTROL_HEIGHT, radii } from '@theme/layout';
import type { CameraOptions, CameraSession } from './useCameraSession';

interface ShutterPanelProps {
  session: CameraSession;
  options: CameraOptions;
  shape: FrameShape;
  isReady: boolean;
}

export function ShutterPanel({ session, options, shape, isReady }: ShutterPanelProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { series, onClose } = options;
  const latestMediaId = series?.mediaIds.at(-1);
  const subject = series ? 'series' : shape;
  return (
    <>
      <Column gap={2} align="center">
        <Text variant="heading" align="center">
          {t(`instructions.${subject}.title`)}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center" aria-live="polite">
          {series && latestMediaId
            ? t('seriesCount', { count: series.mediaIds.length, maxCount: series.maxCount })
            : t(`instructions.${subject}.message`)}
        </Text>
        <FieldMessage error={session.errorMessage} />
      </Column>
      <Row>
        <Row fills>
          {latestMediaId !== undefined && (
            <Photo mediaId={latestMediaId} label={t('latestPhoto')} style={styles.thumbnail} />
          )}
        </Row>
        <Touchable
          aria-label={t('takePhoto')}
          disabled={!isReady || session.isBusy}
          onPress={session.takePhoto}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {(!isReady || session.isBusy) && (
              <ActivityIndicator aria-hidden color={darkColors.onPrimary} />
            )}
          </View>
        </Touchable>
        <Row justify="flex-end" fills>
          {latestMediaId !== undefined && (
            <Button
              variant="secondary"
              label={t('common:actions.done')}
              onPress={onClose}
              isCompact
            />
          )}
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
  shutterRing: {
    padding: 4,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: darkColors.textPrimary,
  },
  shutter: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: darkColors.primary,
  },
});
