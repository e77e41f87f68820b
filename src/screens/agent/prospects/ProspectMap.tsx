import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MapView } from '@components/map/MapView';
import { RowGroup } from '@components/ui/Card';
import { ErrorState } from '@components/ui/ErrorState';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { useAllProspects } from '@hooks/queries/useProspects';
import { toCoordinates } from '@models/geometry';
import type { ProspectFilter } from '@models/provider';
import type { Territory } from '@models/territory';
import type { LocationFix } from '@models/visit';
import { radii, spacing } from '@theme/layout';
import { ProspectRow } from './ProspectRow';

interface ProspectMapProps {
  territory: Territory;
  filter: ProspectFilter;
  position: LocationFix | null;
}

export function ProspectMap({ territory, filter, position }: ProspectMapProps): ReactNode {
  const { t } = useTranslation('prospects');
  const { data: providers, error, refetch } = useAllProspects(filter);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const pins = useMemo(
    () =>
      providers?.map((provider) => ({
        id: provider.id,
        position: provider,
        name: provider.businessName,
        status: provider.status,
        hasLabel: true,
        isSelected: provider.id === selectedId,
        onPress: () => setSelectedId(provider.id),
      })),
    [providers, selectedId],
  );
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  const selectedProvider = providers?.find(({ id }) => id === selectedId);
  const isSearching = filter.searchText !== '';
  const hasNoMatch = providers?.length === 0 && (isSearching || filter.status !== null);
  const clearSelection = () => {
    setSelectedId(null);
    Keyboard.dismiss();
  };
  return (
    <>
      <MapView
        label={t('mapLabel', { territory: territory.name })}
        fitPoints={
          isSearching && providers?.length ? providers : territory.polygon.map(toCoordinates)
        }
        fitKey={filter.searchText}
        territory={territory.polygon}
        pins={pins}
        isClustered
        device={position}
        onPress={clearSelection}
      />
      {(selectedProvider || hasNoMatch) && (
        <View aria-live="polite" style={styles.card}>
          <RowGroup>
            {selectedProvider ? (
              <ProspectRow provider={selectedProvider} position={position} />
            ) : (
              <ListRow title={t('noMatch.title')} leading={<IconTile icon={SearchX} />} />
            )}
          </RowGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: spacing.gap,
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    borderRadius: radii.card,
    boxShadow: '0 4px 16px #00000026',
  },
});
