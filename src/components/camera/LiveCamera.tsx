import Flashlight from 'lucide-react-native/icons/flashlight';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@components/ui/Chip';
import { IconButton } from '@components/ui/IconButton';
import { Row } from '@components/ui/Stack';
import { useBackButton } from '@hooks/useBackButton';
import { useIsScreenActive } from '@hooks/useIsScreenActive';
import { useViews } from '@hooks/useServices';
import { type FrameShape, VIEWFINDER_SIZE } from '@models/cameraFrame';
import { fitSize } from '@models/dimensions';
import type { MediaKind } from '@models/media';
import { PhotoPreview } from './PhotoPreview';
import { PhotoReviewPanel } from './PhotoReviewPanel';
import { PhotoScreenLayout } from './PhotoScreenLayout';
import { ShutterPanel } from './ShutterPanel';
import { type CameraOptions, useCameraSession } from './useCameraSession';
import { Viewfinder } from './Viewfinder';

const INITIAL_SHAPES: Partial<Record<MediaKind, FrameShape>> = {
  nin_card: 'card',
  bvn_slip: 'page',
  cac_doc: 'page',
  profile: 'face',
};
const NIN_SHAPES = ['card', 'strip'] as const;

interface LiveCameraProps {
  options: CameraOptions;
  onError: (error: Error) => void;
}

export function LiveCamera({ options, onError }: LiveCameraProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { CameraView } = useViews().capture;
  const isScreenActive = useIsScreenActive();
  const [shape, setShape] = useState(INITIAL_SHAPES[options.kind] ?? 'full');
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean } | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [bounds, setBounds] = useState(VIEWFINDER_SIZE);
  const session = useCameraSession(options, shape);
  const { cameraRef, pendingPhoto } = session;
  useBackButton(pendingPhoto !== null, session.discardPhoto);

  const title = t(`common:mediaKind.${options.kind}`);
  const torchButton = capabilities?.hasTorch && (
    <IconButton
      icon={Flashlight}
      label={t(isTorchOn ? 'torchOff' : 'torchOn')}
      isHighlighted={isTorchOn}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const panel = pendingPhoto ? (
    <PhotoReviewPanel session={session} photo={pendingPhoto} shape={shape} />
  ) : (
    <ShutterPanel
      session={session}
      options={options}
      shape={shape}
      isReady={capabilities !== null}
    />
  );
  return (
    <PhotoScreenLayout title={title} onClose={options.onClose} trailing={torchButton} panel={panel}>
      <View style={styles.container} onLayout={(event) => setBounds(event.nativeEvent.layout)}>
        {/* The camera keeps running under the preview, so that Retake needs no restart. */}
        <Viewfinder
          shape={shape}
          size={fitSize(VIEWFINDER_SIZE, bounds)}
          onFocus={(point) => cameraRef.current?.focus(point)}
        >
          <CameraView
            ref={cameraRef}
            label={title}
            shape={shape}
            isActive={isScreenActive}
            isTorchOn={isTorchOn}
            onReady={setCapabilities}
            onError={onError}
          />
        </Viewfinder>
        {options.kind === 'nin_card' && !pendingPhoto && (
          <Row role="radiogroup" gap={8} style={styles.shapes}>
            {NIN_SHAPES.map((ninShape) => (
              <Chip
                key={ninShape}
                label={t(`ninShapes.${ninShape}`)}
                isSelected={ninShape === shape}
                onPress={() => setShape(ninShape)}
              />
            ))}
          </Row>
        )}
        {pendingPhoto && <PhotoPreview photo={pendingPhoto} bounds={bounds} />}
      </View>
    </PhotoScreenLayout>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  shapes: { position: 'absolute', bottom: 32 },
});
