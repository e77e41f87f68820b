import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PROVIDER_STATUS_APPEARANCES } from '@components/domain/StatusBadges';
import { TotalsCard } from '@components/progress/TotalsCard';
import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { SectionHeader } from '@components/ui/SectionHeader';
import { StatRow } from '@components/ui/StatRow';
import { useProgressTotals } from '@hooks/queries/useTeamProgress';
import { useNow } from '@hooks/useNow';
import { PROVIDER_STATUSES } from '@models/provider';
import { countProviders, type TerritoryDetail } from '@models/territory';
import { getMonthKey } from '@utils/time';
import { countMovableProviders, MoveProvidersSheet } from './MoveProvidersSheet';

interface SectionProps {
  territory: TerritoryDetail;
}

export function ProposedMovesRow({ territory }: SectionProps): ReactNode {
  const { t } = useTranslation('territories');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (territory.proposedMoves.length === 0) {
    return null;
  }
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('moves.notice', { count: countMovableProviders(territory) })}
          subtitle={t('moves.noticeHint')}
          leading={<IconTile icon={ArrowRightLeft} color="warning" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <MoveProvidersSheet territory={territory} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

export function ProviderSection({ territory: { id, providerCounts } }: SectionProps): ReactNode {
  const { t } = useTranslation(['territories', 'common']);
  const navigation = useNavigation();
  const totalCount = countProviders(providerCounts);
  if (totalCount === 0) {
    return (
      <>
        <SectionHeader title={t('detail.providers')} />
        <Notice icon={Store} message={t('detail.noProviders')} />
      </>
    );
  }
  const stats = PROVIDER_STATUSES.filter((status) => status !== 'rejected').map((status) => ({
    label: t(`common:providerStatus.${status}`),
    value: countProviders(providerCounts, status),
    color: PROVIDER_STATUS_APPEARANCES[status].color,
    onPress: () =>
      navigation.navigate('TerritoryProviders', { territoryId: id, view: 'list', status }),
  }));
  return (
    <>
      <SectionHeader
        title={t('detail.providers')}
        detail={t('detail.seeAll', { count: totalCount })}
        onDetailPress={() =>
          navigation.navigate('TerritoryProviders', { territoryId: id, view: 'list' })
        }
      />
      <RowGroup>
        <StatRow stats={stats} />
      </RowGroup>
    </>
  );
}

export function TerritoryTargets({ territory: { id } }: SectionProps): ReactNode {
  const { t } = useTranslation('territories');
  const navigation = useNavigation();
  const now = useNow();
  const month = getMonthKey(now);
  return (
    <>
      <SectionHeader
        title={t('detail.progress')}
        detail={t('detail.setTargets')}
        onDetailPress={() => navigation.navigate('Targets', { territoryId: id })}
      />
      <TotalsCard month={month} query={useProgressTotals(month, id)} now={now} />
    </>
  );
}
