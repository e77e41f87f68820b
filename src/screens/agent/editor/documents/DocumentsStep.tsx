import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@components/ui/Button';
import { hasUnchangedReturnedPhotos } from '@models/checklist';
import { DOCUMENT_KINDS, type DocumentKind, findPhoto } from '@models/media';
import type { PackageDetails } from '@models/package';
import { CameraBlockedNotice } from '../CameraBlockedNotice';
import { CaptureFooter } from '../CaptureFooter';
import { StepHeading } from '../StepHeading';
import { StepLayout } from '../StepLayout';
import { usePackageCamera } from '../usePackageCamera';
import type { StepProps } from '../usePackageEditor';
import { usePhotoRemoval } from '../usePhotoRemoval';
import { DocumentCard } from './DocumentCard';
import { EmptyDocumentCard } from './EmptyDocumentCard';

/** A return names the step and not the document, so the kind is known only when there is one. */
function findRetakeKind(details: PackageDetails): DocumentKind | undefined {
  const kinds = DOCUMENT_KINDS.filter((kind) => findPhoto(details.media, kind));
  return hasUnchangedReturnedPhotos(details, 'documents') && kinds.length === 1
    ? kinds[0]
    : undefined;
}

export function DocumentsStep({ editor }: StepProps): ReactNode {
  const { t } = useTranslation('editor');
  const { id, media } = editor.details;
  const camera = usePackageCamera(id);
  const removePhoto = usePhotoRemoval(id);
  const isIncomplete = editor.checklist.incompleteSteps.includes('documents');
  const retakeKind = findRetakeKind(editor.details);
  const cameraButton: ButtonProps = {
    icon: Camera,
    label: t(retakeKind ? 'documents.retakeReturned' : 'documents.open'),
    isDisabled: camera.blocker !== null,
    onPress: () => camera.open(retakeKind ?? 'nin_card'),
  };
  const footer =
    isIncomplete || retakeKind ? (
      <CaptureFooter editor={editor} cameraButton={cameraButton} />
    ) : undefined;
  return (
    <StepLayout editor={editor} footer={footer}>
      <StepHeading title={t('documents.heading')} message={t('documents.message')} />
      {camera.blocker && <CameraBlockedNotice blocker={camera.blocker} />}
      {DOCUMENT_KINDS.map((kind) => {
        const photo = findPhoto(media, kind);
        const cameraProps = {
          isCameraBlocked: camera.blocker !== null,
          onOpenCamera: () => camera.open(kind),
        };
        return photo ? (
          <DocumentCard
            key={kind}
            photo={photo}
            onRemove={() => removePhoto(photo.id)}
            {...cameraProps}
          />
        ) : (
          <EmptyDocumentCard key={kind} kind={kind} {...cameraProps} />
        );
      })}
    </StepLayout>
  );
}
