import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { Skeleton } from '@components/ui/Skeleton';
import { Column, Row } from '@components/ui/Stack';
import { SummaryCard } from '@components/ui/SummaryCard';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { formatMonth } from '@i18n/format';
import type { PendingCounts } from '@models/packageSummary';
import { computeTargetVariance, type MonthProgress } from '@models/progress';
import { deriveTargetStatus } from '@models/targetStatus';
import { MIN_TOUCH_TARGET, spacing } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import { joinDetails } from '@utils/text';
import { getMonthKey } from '@utils/time';
import { ApprovedHeadline } from './ApprovedHeadline';
import { CHART_HEIGHT } from './chartScale';
import { ProgressChart } from './ProgressChart';
import { TargetVarianceBadge } from './TargetVarianceBadge';

interface TargetCardProps {
  progress: MonthProgress;
  pendingCounts: PendingCounts;
  now: number;
  onOpenDetails?: () => void;
}

export function TargetCard(props: TargetCardProps): ReactNode {
  const { t } = useTranslation('performance');
  const { progress, now } = props;
  const { month, targetCount } = progress;
  const status = deriveTargetStatus(progress, computeTargetVariance(progress, now), month, now);
  return (
    <SummaryCard>
      <Column gap={2}>
        <Row justify="space-between" gap={4} wraps>
          <Text variant="bodySmall" color="textSecondary">
            {targetCount === null
              ? formatMonth(month)
              : t('monthTarget', { month: formatMonth(month) })}
          </Text>
          <TargetVarianceBadge status={status} />
        </Row>
        <ApprovedHeadline progress={progress} />
        <ProgressChart key={month} progress={progress} now={now} />
      </Column>
      {month === getMonthKey(now) && <PendingWorkRow {...props} />}
    </SummaryCard>
  );
}

export function TargetCardSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap={16} accessible role="progressbar" aria-label={t('loading')}>
        <Skeleton width="35%" height={16} />
        <Skeleton width="55%" height={44} />
        <Skeleton height={CHART_HEIGHT + 40} />
        <Skeleton width="45%" height={16} />
      </Column>
    </Card>
  );
}

function PendingWorkRow({ progress, pendingCounts, onOpenDetails }: TargetCardProps): ReactNode {
  const { t } = useTranslation('performance');
  const styles = useStyles();
  const { awaitingReviewCount, queuedCount } = pendingCounts;
  const pendingWork = joinDetails(
    awaitingReviewCount > 0 && t('awaitingReview', { count: awaitingReviewCount }),
    queuedCount > 0 && t('queued', { count: queuedCount }),
  );
  return (
    <Row style={styles.footer}>
      <Text variant="bodySmall" color="textSecondary" style={styles.pendingWork}>
        {pendingWork || t(progress.days.length === 0 ? 'monthNotStarted' : 'noneAwaiting')}
      </Text>
      {onOpenDetails && (
        <Touchable onPress={onOpenDetails} style={styles.link}>
          <Text variant="labelSemiBold" color="primaryForeground">
            {t('title')}
          </Text>
          <Icon icon={ChevronRight} size={16} color="primaryForeground" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    minHeight: MIN_TOUCH_TARGET,
    marginBottom: -spacing.cardPadding,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  pendingWork: { flex: 1, paddingVertical: 6 },
  link: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: 2 },
}));
