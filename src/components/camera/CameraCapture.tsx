import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { Column } from '@components/ui/Stack';
import { usePermission } from '@hooks/usePermission';
import { useDevice } from '@hooks/useServices';
import { spacing } from '@theme/layout';
import { ThemeContext, themes } from '@theme/theme';
import { LiveCamera } from './LiveCamera';
import { PhotoScreenLayout } from './PhotoScreenLayout';
import type { CameraOptions } from './useCameraSession';

type CameraFailure = 'denied' | 'blocked' | 'unavailable' | 'failed';

/** The full-screen camera: permission, viewfinder and photo review. It is dark in both themes. */
export function CameraCapture(options: CameraOptions): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { permissions } = useDevice();
  const { status, request } = usePermission('camera');
  const hasRequestedRef = useRef(false);
  const [cameraError, setCameraError] = useState<Error | null>(null);

  useEffect(() => {
    if (status === 'denied' && !hasRequestedRef.current) {
      hasRequestedRef.current = true;
      void request();
    }
  }, [request, status]);

  const actions: Partial<Record<CameraFailure, ButtonProps>> = {
    denied: { label: t('allowCamera'), onPress: request },
    blocked: { label: t('common:actions.openSettings'), onPress: permissions.openSettings },
    failed: { label: t('common:actions.retry'), onPress: () => setCameraError(null) },
  };
  const isGranted = status === 'granted' || status === 'approximate';
  const failure = isGranted ? 'failed' : status;
  const action = failure && actions[failure];
  return (
    <ThemeContext value={themes.dark}>
      {isGranted && !cameraError ? (
        <LiveCamera options={options} onError={setCameraError} />
      ) : (
        <PhotoScreenLayout
          title={t(`common:mediaKind.${options.kind}`)}
          onClose={options.onClose}
          panel={action && <Button {...action} />}
        >
          {failure && (
            <Column fills style={styles.explanation}>
              <EmptyState
                icon={CameraOff}
                title={t(`failures.${failure}.title`)}
                message={t(`failures.${failure}.message`)}
              />
            </Column>
          )}
        </PhotoScreenLayout>
      )}
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ explanation: { paddingHorizontal: spacing.screenMargin } });
