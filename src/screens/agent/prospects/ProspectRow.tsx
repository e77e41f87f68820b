import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderTile } from '@components/domain/ProviderTile';
import { PROVIDER_STATUS_APPEARANCES } from '@components/domain/StatusBadges';
import { ListRow } from '@components/ui/ListRow';
import { useCategoryFormatter } from '@hooks/queries/useCategories';
import { useNextRevisits } from '@hooks/queries/useRevisits';
import { useNow } from '@hooks/useNow';
import { formatDay, formatTime } from '@i18n/format';
import type { Coordinates } from '@models/geometry';
import type { ProviderSummary } from '@models/provider';
import { isRevisitDue, isRevisitOverdue, type Revisit } from '@models/revisit';
import { DistanceLabel } from './DistanceLabel';
import { StatusSubtitle } from './StatusSubtitle';

interface ProspectRowProps {
  provider: ProviderSummary;
  position: Coordinates | null;
}

export const ProspectRow = memo(ProspectRowContent);

function ProspectRowContent({ provider, position }: ProspectRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatCategories = useCategoryFormatter();
  const revisit = useNextRevisits().data?.[provider.id];
  const categoryName = formatCategories(provider.categoryIds.slice(0, 1));
  const subtitle = revisit ? (
    <RevisitSubtitle revisit={revisit} categoryName={categoryName} />
  ) : (
    <StatusSubtitle
      label={t(`providerStatus.${provider.status}`)}
      color={PROVIDER_STATUS_APPEARANCES[provider.status].color}
      categoryName={categoryName}
    />
  );
  return (
    <ListRow
      title={provider.businessName}
      subtitle={subtitle}
      subtitleLineCount={1}
      leading={<ProviderTile provider={provider} />}
      trailing={position && <DistanceLabel start={position} end={provider} />}
      onPress={() => navigation.navigate('ProviderDetail', { providerId: provider.id })}
    />
  );
}

function RevisitSubtitle({
  revisit,
  categoryName,
}: {
  revisit: Revisit;
  categoryName: string;
}): ReactNode {
  const { t } = useTranslation('prospects');
  const now = useNow();
  const isOverdue = isRevisitOverdue(revisit, now);
  const when = isRevisitDue(revisit, now)
    ? formatTime(revisit.dueAt)
    : formatDay(revisit.dueAt, now);
  return isOverdue ? (
    <StatusSubtitle label={t('revisitOverdue')} color="warning" categoryName={categoryName} />
  ) : (
    <StatusSubtitle
      label={t('revisit', { when })}
      color="primaryForeground"
      categoryName={categoryName}
    />
  );
}
