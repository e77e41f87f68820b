import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { useTextWidth } from '@hooks/useTextWidth';
import { NARROW_TEXT_WIDTH } from '@theme/layout';
import { joinDetails } from '@utils/text';
import { EditorNotices } from './EditorNotices';
import { SaveStatus } from './SaveStatus';
import { StepBar } from './StepBar';
import { EDITOR_STEPS, type StepProps } from './usePackageEditor';

interface StepLayoutProps extends StepProps {
  /** Defaults to the Next button. */
  footer?: ReactNode;
  children: ReactNode;
}

export function StepLayout({ editor, footer, children }: StepLayoutProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const isWide = useTextWidth() >= NARROW_TEXT_WIDTH;
  const position = t('stepPosition', {
    number: EDITOR_STEPS.indexOf(editor.step) + 1,
    count: EDITOR_STEPS.length,
  });
  const header = (
    <>
      <ScreenHeader
        title={t(`common:packageStep.${editor.step}`)}
        subtitle={joinDetails(position, isWide && editor.details.provider.businessName)}
        trailing={<SaveStatus editor={editor} isCompact={!isWide} />}
      />
      <StepBar editor={editor} />
    </>
  );
  return (
    <Screen
      header={header}
      footer={footer ?? <Button label={t('next')} onPress={editor.openNextStep} />}
    >
      <EditorNotices editor={editor} />
      {children}
    </Screen>
  );
}
