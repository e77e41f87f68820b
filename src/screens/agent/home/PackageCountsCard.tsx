import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PACKAGE_STATE_APPEARANCES } from '@components/domain/StatusBadges';
import { RowGroup } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { QueryView } from '@components/ui/QueryView';
import { Skeleton } from '@components/ui/Skeleton';
import { Row } from '@components/ui/Stack';
import { StatRow } from '@components/ui/StatRow';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { usePackageCounts } from '@hooks/queries/usePackageSummaries';
import { useLastSyncAt } from '@hooks/queries/useProfile';
import type { PackageCounts, StoredPackageState } from '@models/packageSummary';
import { MIN_TOUCH_TARGET, radii, spacing } from '@theme/layout';

const OPEN_STATES = ['draft', 'queued', 'submitted', 'in_review', 'returned'] as const;
const FINAL_STATES = ['approved', 'rejected'] as const;

/** Renders nothing while a count of 0 could only mean that the first sync has not finished. */
export function PackageCountsCard(): ReactNode {
  const hasSynced = Boolean(useLastSyncAt().data);
  return (
    <QueryView query={usePackageCounts()} skeleton={<Skeleton height={118} radius={radii.card} />}>
      {(counts) => (hasSynced || Object.keys(counts).length > 0) && <CountRows counts={counts} />}
    </QueryView>
  );
}

function CountRows({ counts }: { counts: PackageCounts }): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const openList = (state: StoredPackageState) =>
    navigation.navigate('AgentTabs', { screen: 'Packages', params: { state } });
  return (
    <RowGroup>
      <StatRow
        stats={OPEN_STATES.map((state) => ({
          label: t(`counts.${state}`),
          value: counts[state] ?? 0,
          color: counts[state] ? PACKAGE_STATE_APPEARANCES[state].color : 'textTertiary',
          onPress: () => openList(state),
        }))}
      />
      <Row justify="space-between" gap={0} wraps style={styles.finalRow}>
        <Text variant="caption" color="textTertiary">
          {t('counts.allTime')}
        </Text>
        {FINAL_STATES.map((state) => (
          <Touchable
            key={state}
            aria-label={`${t(`counts.${state}`)}: ${counts[state] ?? 0}`}
            onPress={() => openList(state)}
            style={styles.finalCount}
          >
            <Icon {...PACKAGE_STATE_APPEARANCES[state]} size={14} />
            <Text variant="labelSemiBold">{counts[state] ?? 0}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`counts.${state}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  finalRow: { paddingHorizontal: spacing.cardPadding },
  finalCount: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
