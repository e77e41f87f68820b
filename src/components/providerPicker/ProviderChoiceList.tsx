import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderTile } from '@components/domain/ProviderTile';
import { SheetRows } from '@components/domain/SheetRows';
import { QueryView } from '@components/ui/QueryView';
import { SearchField } from '@components/ui/SearchField';
import { useProspects } from '@hooks/queries/useProspects';
import { formatDistance } from '@i18n/format';
import { computeHaversineDistanceM, type Coordinates } from '@models/geometry';
import type { ProviderStatus, ProviderSummary } from '@models/provider';
import { joinDetails } from '@utils/text';

interface RowContent {
  title: string;
  subtitle: string;
  leading: ReactNode;
}

interface ProviderChoiceListProps {
  /** Read once, so that rows do not move under the finger. Null sorts by name. */
  initialOrigin: Coordinates | null;
  /** Limits the list until the agent searches. */
  suggestedStatus?: ProviderStatus;
  renderRow: (providerId: string, content: RowContent) => ReactNode;
}

/** The content of a sheet: a search field above the territory's providers. */
export function ProviderChoiceList({
  initialOrigin,
  suggestedStatus,
  renderRow,
}: ProviderChoiceListProps): ReactNode {
  const { t } = useTranslation(['providers', 'common']);
  const [searchText, setSearchText] = useState('');
  const [origin] = useState(initialOrigin);
  const status = searchText ? null : (suggestedStatus ?? null);
  const { query } = useProspects({ searchText, status }, origin);

  const buildRowContent = (provider: ProviderSummary): RowContent => ({
    title: provider.businessName,
    subtitle: joinDetails(
      t(`common:providerStatus.${provider.status}`),
      origin && formatDistance(computeHaversineDistanceM(origin, provider)),
    ),
    leading: <ProviderTile provider={provider} />,
  });

  const renderProviders = (providers: ProviderSummary[]) => (
    <SheetRows
      items={providers}
      renderItem={(provider) => (
        <Fragment key={provider.id}>{renderRow(provider.id, buildRowContent(provider))}</Fragment>
      )}
      emptyMessage={t(searchText ? 'picker.noMatch' : 'picker.noProviders')}
    />
  );

  return (
    <>
      <SearchField
        placeholder={t('picker.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query}>{renderProviders}</QueryView>
    </>
  );
}
