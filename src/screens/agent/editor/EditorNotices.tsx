import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import { describeError } from '@services/describeError';
import { RefusalNotice } from './RefusalNotice';
import type { StepProps } from './usePackageEditor';

/** Shows on Review and on the steps to fix, or on every step when the reviewer named none. */
function ReturnNotice({ editor: { details, step } }: StepProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  if (details.serverCopy?.state !== 'returned') {
    return null;
  }
  const { reviewReason, reviewSteps } = details.serverCopy;
  const hasSteps = reviewSteps.length > 0;
  if (hasSteps && step !== 'review' && !reviewSteps.includes(step)) {
    return null;
  }
  const steps = reviewSteps.map((reviewStep) => t(`common:packageStep.${reviewStep}`)).join(', ');
  return (
    <Notice icon={Undo2} color="warning" title={t('returned.title')} message={reviewReason ?? ''}>
      {hasSteps && (
        <Text variant="bodySmall" color="textSecondary">
          {t('returned.steps', { steps })}
        </Text>
      )}
    </Notice>
  );
}

/** The problems with the whole package, above a step's content. Usually it renders nothing. */
export function EditorNotices({ editor }: StepProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  return (
    <>
      {editor.saveError && (
        <Notice
          icon={CircleAlert}
          color="error"
          title={t('saveFailedTitle')}
          message={describeError(editor.saveError)}
          action={{ label: t('common:actions.retry'), onPress: editor.applyEdits }}
        />
      )}
      <RefusalNotice packageId={editor.details.id} />
      <ReturnNotice editor={editor} />
    </>
  );
}
