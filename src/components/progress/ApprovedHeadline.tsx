import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@components/ui/Text';
import type { TargetProgress } from '@models/progress';
import { textStyles } from '@theme/typography';

/** "3/10 approved", or "3 approved" without a target. */
export function ApprovedHeadline({ progress }: { progress: TargetProgress }): ReactNode {
  const { t } = useTranslation('performance');
  return (
    <Text variant="display">
      {progress.approvedCount}
      {progress.targetCount !== null && (
        <Text variant="display" color="textTertiary">
          /{progress.targetCount}
        </Text>
      )}{' '}
      <Text color="textSecondary" style={styles.unit}>
        {t('approved')}
      </Text>
    </Text>
  );
}

// On Android, a nested line height would replace the line height of the whole line.
const styles = StyleSheet.create({
  unit: { letterSpacing: 0, lineHeight: textStyles.display.lineHeight },
});
