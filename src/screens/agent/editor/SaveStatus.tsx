import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StatusAppearance } from '@components/ui/Badge';
import { Icon } from '@components/ui/Icon';
import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import type { StepProps } from './usePackageEditor';

const SAVE_APPEARANCES = {
  saved: { icon: Check, color: 'textTertiary' },
  saving: { icon: Ellipsis, color: 'textTertiary' },
  failed: { icon: CircleAlert, color: 'error' },
} satisfies Record<string, StatusAppearance>;

/** isCompact omits the word unless the save failed, which keeps the step's title on one line. */
export function SaveStatus({ editor, isCompact }: StepProps & { isCompact: boolean }): ReactNode {
  const { t } = useTranslation('editor');
  const progress = editor.isSaving ? 'saving' : 'saved';
  const status = editor.saveError ? 'failed' : progress;
  const label = t(`saveStatus.${status}`);
  if (isCompact && status !== 'failed') {
    return (
      <View accessible role="img" aria-label={label}>
        <Icon {...SAVE_APPEARANCES[status]} />
      </View>
    );
  }
  return (
    <Row gap={4} style={styles.status}>
      <Icon {...SAVE_APPEARANCES[status]} size={15} />
      <Text variant="caption" color={SAVE_APPEARANCES[status].color}>
        {label}
      </Text>
    </Row>
  );
}

// A constant width keeps the subtitle from reflowing on each keystroke.
const styles = StyleSheet.create({ status: { minWidth: 60 } });
