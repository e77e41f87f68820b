import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@components/ui/QueryView';
import { useProviderPins } from '@hooks/queries/useTerritoryProviders';
import type { TerritoryDetail, TerritoryProviderFilter } from '@models/territory';
import { spacing } from '@theme/layout';
import { MapScreenSkeleton } from './MapScreenSkeleton';
import { PinLimitNotice, TerritoryMap } from './TerritoryMap';

interface TerritoryProviderMapProps {
  territory: TerritoryDetail;
  filter: TerritoryProviderFilter;
  empty: ReactElement;
}

export function TerritoryProviderMap({
  territory,
  filter,
  empty,
}: TerritoryProviderMapProps): ReactNode {
  const query = useProviderPins(territory.id, filter);
  const pins = query.data;
  if (!pins?.items.length) {
    return (
      <View style={[styles.margins, styles.placeholder]}>
        <QueryView query={query} skeleton={<MapScreenSkeleton />}>
          {() => empty}
        </QueryView>
      </View>
    );
  }
  return (
    <>
      {pins.hasMore && (
        <View style={styles.margins}>
          <PinLimitNotice pinCount={pins.items.length} />
        </View>
      )}
      <TerritoryMap territory={territory} providers={pins.items} fitKey={pins.text} isInteractive />
    </>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.gap },
  placeholder: { flex: 1, gap: spacing.gap },
});
