import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@components/ui/ProgressBar';
import { Row } from '@components/ui/Stack';
import { SummaryCard } from '@components/ui/SummaryCard';
import { Text } from '@components/ui/Text';
import { formatDistance } from '@i18n/format';
import type { DayRoute } from '@models/dayRoute';

export function RouteSummaryCard({ stops, doneCount, remainingDistanceM }: DayRoute): ReactNode {
  const { t } = useTranslation('revisits');
  const isComplete = doneCount === stops.length;
  const progress = t('route.progress', { doneCount, count: stops.length });
  // A single stop has no distance while the position is unknown.
  const hasDistance = stops.some((stop) => stop.legDistanceM !== null);
  return (
    <SummaryCard>
      {isComplete && <Text variant="title">{t('route.complete')}</Text>}
      {hasDistance && (
        <Row gap={8} align="baseline">
          <Text variant="title">{formatDistance(remainingDistanceM)}</Text>
          <Text color="textSecondary">{t(doneCount > 0 ? 'route.remaining' : 'route.total')}</Text>
        </Row>
      )}
      <ProgressBar
        label={progress}
        fraction={doneCount / stops.length}
        color={isComplete ? 'success' : 'primary'}
      />
      <Row gap={4} justify="space-between" wraps>
        <Text variant="bodySmall" color="textSecondary">
          {progress}
        </Text>
        {hasDistance && (
          <Text variant="bodySmall" color="textTertiary">
            {t('route.straightLine')}
          </Text>
        )}
      </Row>
    </SummaryCard>
  );
}
