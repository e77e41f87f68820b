import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconTile } from '@components/ui/IconTile';
import { ProgressBar } from '@components/ui/ProgressBar';
import { Column, Row } from '@components/ui/Stack';
import { SummaryCard } from '@components/ui/SummaryCard';
import { Text } from '@components/ui/Text';
import { useServices } from '@hooks/useServices';
import { formatBytes } from '@i18n/format';
import type { QueueGroup } from '@models/queueSummary';
import { sumBy } from '@utils/collections';

export function QueueSummaryCard({ groups }: { groups: QueueGroup[] }): ReactNode {
  const { t } = useTranslation('sync');
  const connectionType = useStore(useServices().syncStore, (state) => state.connectionType);
  const sentBytes = sumBy(groups, (group) => group.sentBytes);
  const totalBytes = sumBy(groups, (group) => group.totalBytes);
  return (
    <SummaryCard>
      <Row>
        <Column gap={0} fills>
          <Text variant="title">{t('summary.waiting', { count: groups.length })}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('summary.waitingMessage')}
          </Text>
        </Column>
        <IconTile icon={CloudUpload} color="primaryForeground" />
      </Row>
      <ProgressBar label={t('summary.progress')} fraction={sentBytes / totalBytes} />
      <Row justify="space-between">
        <Text variant="caption" color="textTertiary">
          {t('summary.bytes', { sent: formatBytes(sentBytes), total: formatBytes(totalBytes) })}
        </Text>
        <Text variant="caption" color="textTertiary">
          {t(`connection.${connectionType}`)}
        </Text>
      </Row>
    </SummaryCard>
  );
}
