import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardList } from '@components/ui/CardList';
import { QueryView } from '@components/ui/QueryView';
import { useProspects } from '@hooks/queries/useProspects';
import type { Coordinates } from '@models/geometry';
import type { ProspectFilter } from '@models/provider';
import { ListPlaceholder } from './ListPlaceholder';
import { OriginResetChip } from './OriginResetChip';
import { ProspectRow } from './ProspectRow';
import type { ListOrigin } from './useListOrigin';

interface ProspectListProps {
  filter: ProspectFilter;
  position: Coordinates | null;
  listOrigin: ListOrigin;
  empty: ReactElement;
}

export function ProspectList({
  filter,
  position,
  listOrigin,
  empty,
}: ProspectListProps): ReactNode {
  const { t } = useTranslation('prospects');
  const { origin, isStale, freeze, unfreeze } = listOrigin;
  const { query, loadNextPage } = useProspects(filter, origin);
  if (!query.data?.length) {
    return (
      <ListPlaceholder>
        <QueryView query={query}>{() => empty}</QueryView>
      </ListPlaceholder>
    );
  }
  return (
    <>
      <CardList
        items={query.data}
        getKey={(provider) => provider.id}
        renderItem={(provider) => (
          <View onTouchStart={freeze}>
            <ProspectRow provider={provider} position={position} />
          </View>
        )}
        onEndReached={loadNextPage}
        scrollResetKey={JSON.stringify([filter, origin])}
      />
      {isStale && <OriginResetChip label={t('sortFromHere')} onPress={unfreeze} />}
    </>
  );
}
