import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { EmptyState } from '@components/ui/EmptyState';
import { Notice } from '@components/ui/Notice';
import { useLocalMutation } from '@hooks/queries/useMutations';
import { useViews } from '@hooks/useServices';
import { useToast } from '@hooks/useToast';
import { MAX_PORTFOLIO_COUNT } from '@models/checklist';
import { hasCaption, listPortfolioPhotos } from '@models/media';
import { importPortfolioPhotos } from '@services/packages/portfolio';
import { joinDetails } from '@utils/text';
import { CameraBlockedNotice } from '../CameraBlockedNotice';
import { CaptureFooter } from '../CaptureFooter';
import { StepHeading } from '../StepHeading';
import { StepLayout } from '../StepLayout';
import { usePackageCamera } from '../usePackageCamera';
import type { StepProps } from '../usePackageEditor';
import { PortfolioCards } from './PortfolioCards';

export function PortfolioStep({ editor }: StepProps): ReactNode {
  const { t } = useTranslation('editor');
  const { pickPhotos } = useViews().capture;
  const showToast = useToast();
  const packageId = editor.details.id;
  const camera = usePackageCamera(packageId);
  const photos = listPortfolioPhotos(editor.details.media);
  const counts = { count: photos.length, maxCount: MAX_PORTFOLIO_COUNT };
  const remainingCount = MAX_PORTFOLIO_COUNT - photos.length;
  const uncaptionedCount = photos.filter((photo) => !hasCaption(photo)).length;

  const photoImport = useLocalMutation(async (context) => {
    const count = await importPortfolioPhotos(context, packageId, await pickPhotos(remainingCount));
    if (count > 0) {
      showToast({ kind: 'error', message: t('portfolio.unreadable', { count }) });
    }
  });

  const cameraButton: ButtonProps = {
    icon: Camera,
    label: t('portfolio.takePhotos'),
    isDisabled: camera.blocker !== null || photoImport.isPending,
    onPress: () => camera.open('portfolio'),
  };
  const pickerButton: ButtonProps = {
    icon: ImagePlus,
    label: t('portfolio.pickPhotos'),
    isLoading: photoImport.isPending,
    onPress: photoImport.mutate,
  };
  const cameraNotice = camera.blocker && <CameraBlockedNotice blocker={camera.blocker} />;

  if (photos.length === 0) {
    const footer = <CaptureFooter editor={editor} cameraButton={cameraButton} />;
    return (
      <StepLayout editor={editor} footer={footer}>
        {cameraNotice}
        <EmptyState
          icon={Images}
          title={t('portfolio.heading')}
          message={t('portfolio.emptyMessage', counts)}
          action={pickerButton}
        />
      </StepLayout>
    );
  }
  return (
    <StepLayout editor={editor}>
      {cameraNotice}
      <StepHeading
        title={t('portfolio.heading')}
        message={joinDetails(
          t('portfolio.count', counts),
          uncaptionedCount > 0 && t('portfolio.uncaptioned', { count: uncaptionedCount }),
        )}
      />
      {remainingCount > 0 ? (
        <ButtonRow>
          <Button variant="secondary" fills {...cameraButton} />
          <Button variant="secondary" fills {...pickerButton} />
        </ButtonRow>
      ) : (
        <Notice icon={Images} message={t('portfolio.limitReached')} />
      )}
      <PortfolioCards editor={editor} />
    </StepLayout>
  );
}
