import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { StatusAppearance } from '@components/ui/Badge';
import { IconTile } from '@components/ui/IconTile';
import { ProgressBar } from '@components/ui/ProgressBar';
import { Column, Row } from '@components/ui/Stack';
import { SummaryCard } from '@components/ui/SummaryCard';
import { Text } from '@components/ui/Text';
import { useServices } from '@hooks/useServices';
import { formatBytes } from '@i18n/format';
import type { QueueGroup } from '@models/queueSummary';
import { sumBy } from '@utils/collections';

interface SummaryHeadingProps extends StatusAppearance {
  title: string;
  message: string;
}

function SummaryHeading({ title, message, icon, color }: SummaryHeadingProps): ReactNode {
  return (
    <Row>
      <Column gap={0} fills>
        <Text variant="title">{title}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {message}
        </Text>
      </Column>
      <IconTile icon={icon} color={color} />
    </Row>
  );
}

export function RefusedSummaryCard({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('sync');
  return (
    <SummaryCard>
      <SummaryHeading
        title={t('summary.refused', { count })}
        message={t('summary.refusedMessage', { count })}
        icon={CloudAlert}
        color="warning"
      />
    </SummaryCard>
  );
}

export function WaitingSummaryCard({ groups }: { groups: QueueGroup[] }): ReactNode {
  const { t } = useTranslation('sync');
  const connectionType = useStore(useServices().syncStore, (state) => state.connectionType);
  const sentBytes = sumBy(groups, (group) => group.sentBytes);
  const totalBytes = sumBy(groups, (group) => group.totalBytes);
  return (
    <SummaryCard>
      <SummaryHeading
        title={t('summary.waiting', { count: groups.length })}
        message={t('summary.waitingMessage')}
        icon={CloudUpload}
        color="primaryForeground"
      />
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
