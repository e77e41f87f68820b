import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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

export function SaveStatus({ editor: { saveStatus } }: StepProps): ReactNode {
  const { t } = useTranslation('editor');
  const appearance = SAVE_APPEARANCES[saveStatus];
  return (
    <Row gap={4} style={styles.status}>
      <Icon {...appearance} size={15} />
      <Text variant="caption" color={appearance.color}>
        {t(`saveStatus.${saveStatus}`)}
      </Text>
    </Row>
  );
}

// A constant width keeps the subtitle from reflowing on each keystroke.
const styles = StyleSheet.create({ status: { minWidth: 60 } });
