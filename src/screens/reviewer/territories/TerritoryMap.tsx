import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapView, type MapViewProps } from '@components/map/MapView';
import { CheckInGlyph } from '@components/map/MarkerGlyphs';
import { RowGroup } from '@components/ui/Card';
import { IconButton } from '@components/ui/IconButton';
import { Notice } from '@components/ui/Notice';
import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { toCoordinates } from '@models/geometry';
import type { ProviderSummary } from '@models/provider';
import { countProviders, type TerritoryDetail } from '@models/territory';
import { spacing } from '@theme/layout';
import { MAP_CARD_HEIGHT } from './MapScreenSkeleton';

const CARD_FIT_PADDING = { top: 20 };

interface TerritoryMapProps extends Pick<
  MapViewProps,
  'fitKey' | 'fitPadding' | 'isInteractive' | 'style'
> {
  territory: TerritoryDetail;
  /** Those of the territory's providers to show, with their check-ins. */
  providers: ProviderSummary[];
}

export function TerritoryMap({ territory, providers, ...mapProps }: TerritoryMapProps): ReactNode {
  const { t } = useTranslation('territories');
  const navigation = useNavigation();
  const providerIds = new Set(providers.map((provider) => provider.id));
  const isSubset =
    providers.length > 0 && providers.length < countProviders(territory.providerCounts);
  return (
    <MapView
      label={t('detail.map', { name: territory.name })}
      fitPoints={isSubset ? providers : territory.polygon.map(toCoordinates)}
      territory={territory.polygon}
      pins={providers.map((provider) => ({
        id: provider.id,
        position: provider,
        name: provider.businessName,
        status: provider.status,
        hasLabel: mapProps.isInteractive,
        onPress: () => navigation.navigate('ReviewerProvider', { providerId: provider.id }),
      }))}
      isClustered
      checkIns={territory.recentVisits.filter((visit) => providerIds.has(visit.providerId))}
      {...mapProps}
    />
  );
}

export function PinLimitNotice({ pinCount }: { pinCount: number }): ReactNode {
  const { t } = useTranslation('territories');
  return <Notice icon={MapPin} message={t('providers.pinLimit', { count: pinCount })} />;
}

export function TerritoryMapCard({ territory }: { territory: TerritoryDetail }): ReactNode {
  const { t } = useTranslation('territories');
  const navigation = useNavigation();
  const pins = territory.providerPins;
  return (
    <>
      <RowGroup>
        <View>
          <TerritoryMap
            territory={territory}
            providers={pins.items}
            fitPadding={CARD_FIT_PADDING}
            isInteractive={false}
            style={styles.map}
          />
          <View style={styles.expandButton}>
            <IconButton
              icon={Maximize2}
              label={t('detail.expand')}
              onPress={() =>
                navigation.navigate('TerritoryProviders', {
                  territoryId: territory.id,
                  view: 'map',
                })
              }
            />
          </View>
        </View>
        {territory.recentVisits.length > 0 && (
          <Row aria-hidden gap={16} style={styles.legend}>
            {[false, true].map((isFlagged) => (
              <Row key={String(isFlagged)} gap={6}>
                <CheckInGlyph isFlagged={isFlagged} />
                <Text variant="caption" color="textSecondary">
                  {t(isFlagged ? 'detail.flagged' : 'detail.checkIn')}
                </Text>
              </Row>
            ))}
          </Row>
        )}
      </RowGroup>
      {pins.hasMore && <PinLimitNotice pinCount={pins.items.length} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_CARD_HEIGHT },
  expandButton: { position: 'absolute', top: spacing.gap, right: spacing.gap },
  legend: { paddingHorizontal: spacing.cardPadding, paddingVertical: 8 },
});
