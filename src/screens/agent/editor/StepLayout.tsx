import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { useIsNarrowWindow } from '@hooks/useBreakpoints';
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
  const isNarrow = useIsNarrowWindow();
  const position = t('stepPosition', {
    number: EDITOR_STEPS.indexOf(editor.step) + 1,
    count: EDITOR_STEPS.length,
  });
  // A narrow header has no room beside the title, so the save status replaces the business name.
  const detail = isNarrow
    ? t(`saveStatus.${editor.saveStatus}`)
    : editor.details.provider.businessName;
  const header = (
    <>
      <ScreenHeader
        title={t(`common:packageStep.${editor.step}`)}
        subtitle={joinDetails(position, detail)}
        trailing={!isNarrow && <SaveStatus editor={editor} />}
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
