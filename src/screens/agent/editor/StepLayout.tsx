import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StatusAppearance } from '@components/ui/Badge';
import { Button } from '@components/ui/Button';
import { Icon } from '@components/ui/Icon';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useTextWidth } from '@hooks/useTextWidth';
import { NARROW_TEXT_WIDTH } from '@theme/layout';
import { joinDetails } from '@utils/text';
import { EditorNotices } from './EditorNotices';
import { StepBar } from './StepBar';
import { EDITOR_STEPS, type StepProps } from './usePackageEditor';

const SAVE_APPEARANCES = {
  saved: { icon: Check, color: 'textTertiary' },
  saving: { icon: Ellipsis, color: 'textTertiary' },
  failed: { icon: CircleAlert, color: 'error' },
} satisfies Record<string, StatusAppearance>;

function SaveStatus({ editor }: StepProps): ReactNode {
  const { t } = useTranslation('editor');
  const progress = editor.isSaving ? 'saving' : 'saved';
  const status = editor.saveError ? 'failed' : progress;
  return (
    <Row gap={4} style={styles.saveStatus}>
      <Icon {...SAVE_APPEARANCES[status]} size={15} />
      <Text variant="caption" color={SAVE_APPEARANCES[status].color}>
        {t(`saveStatus.${status}`)}
      </Text>
    </Row>
  );
}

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
        trailing={<SaveStatus editor={editor} />}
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

// A constant width keeps the subtitle from reflowing on each keystroke.
const styles = StyleSheet.create({ saveStatus: { minWidth: 60 } });
