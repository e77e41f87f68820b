import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import type { StepProps } from './usePackageEditor';

/** The footer of a step that has no photo yet: the camera is the primary action. */
export function CaptureFooter({
  editor,
  cameraButton,
}: StepProps & { cameraButton: ButtonProps }): ReactNode {
  const { t } = useTranslation('editor');
  return (
    <ButtonRow>
      <Button variant="secondary" label={t('skip')} onPress={editor.openNextStep} fills />
      <Button fills {...cameraButton} />
    </ButtonRow>
  );
}
