import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TargetBar } from '@components/progress/TargetBar';
import { TargetVarianceBadge } from '@components/progress/TargetVarianceBadge';
import { IconButton } from '@components/ui/IconButton';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import type { ProgressListItem } from '@hooks/queries/useTeamProgress';
import { deriveTargetStatus } from '@models/targetStatus';
import { spacing } from '@theme/layout';
import { joinDetails } from '@utils/text';
import type { TargetSubject } from './TargetSheet';

interface ProgressRowProps {
  item: ProgressListItem;
  month: string;
  now: number;
  onPress: () => void;
  /** Omitted when the month's targets cannot be changed. */
  onEdit?: (subject: TargetSubject) => void;
}

/** Returns null for an agent without a territory and for a territory without agents. */
function findSubject(item: ProgressListItem): TargetSubject | null {
  const { id, name, targetCount } = item;
  if ('agentCode' in item) {
    return item.territoryName === null ? null : { collection: 'agents', id, name, targetCount };
  }
  return item.agentCount === 0 ? null : { collection: 'territories', id, name, targetCount: null };
}

export function ProgressRow({ item, month, now, onPress, onEdit }: ProgressRowProps): ReactNode {
  const { t } = useTranslation('targets');
  const { name, approvedCount, targetCount } = item;
  const subject = findSubject(item);
  const scope =
    'agentCode' in item
      ? (item.territoryName ?? t('noTerritory'))
      : t('agentCount', { count: item.agentCount });
  const counts = joinDetails(
    targetCount === null
      ? t('approved', { approvedCount })
      : t('approvedOfTarget', { approvedCount, targetCount }),
    t('submitted', { count: item.submittedCount }),
  );
  return (
    <Row style={styles.row}>
      <Touchable onPress={onPress} style={styles.content}>
        <Column gap={0}>
          <Text variant="bodySemiBold">{name}</Text>
          <Row gap={4} justify="space-between" wraps>
            <Text variant="bodySmall" color="textSecondary" style={styles.scope}>
              {scope}
            </Text>
            <TargetVarianceBadge
              status={deriveTargetStatus(item, item.targetVariance, month, now)}
            />
          </Row>
        </Column>
        <Column aria-hidden>
          <TargetBar label={name} progress={item} />
        </Column>
        <Text variant="caption" color="textSecondary">
          {counts}
        </Text>
      </Touchable>
      {onEdit && (
        <IconButton
          icon={Pencil}
          label={t('form.open', { name })}
          isDisabled={!subject}
          onPress={() => subject && onEdit(subject)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.cardPadding },
  content: { flex: 1, gap: 8, paddingVertical: spacing.gap },
  scope: { flexShrink: 1 },
});
