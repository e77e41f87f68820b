import CloudOff from 'lucide-react-native/icons/cloud-off';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoPositionNotice } from '@components/domain/NoPositionNotice';
import { IconButton } from '@components/ui/IconButton';
import { Notice } from '@components/ui/Notice';
import { Screen } from '@components/ui/Screen';
import { TabHeader } from '@components/ui/ScreenHeader';
import { Column } from '@components/ui/Stack';
import { useProspectCounts } from '@hooks/queries/useProspects';
import { useIsOffline } from '@hooks/useIsOffline';
import { usePosition } from '@hooks/useLocation';
import { EMPTY_PROSPECT_FILTER, type ProspectFilter } from '@models/provider';
import type { Territory } from '@models/territory';
import { NoProspects } from './NoProspects';
import { ProspectActions } from './ProspectActions';
import { ProspectFilters } from './ProspectFilters';
import { ProspectList } from './ProspectList';
import { ProspectMap } from './ProspectMap';
import { useListOrigin } from './useListOrigin';

interface TerritoryProspectsProps {
  territory: Territory;
  hasSynced: boolean;
}

export function TerritoryProspects({ territory, hasSynced }: TerritoryProspectsProps): ReactNode {
  const { t } = useTranslation('prospects');
  const isOffline = useIsOffline();
  const { position, ...locationAccess } = usePosition();
  const listOrigin = useListOrigin(position);
  const [filter, setFilter] = useState(EMPTY_PROSPECT_FILTER);
  const [isMapShown, setIsMapShown] = useState(false);
  const totalCount = useProspectCounts('').data?.all;
  const hasProviders = Boolean(totalCount);

  const changeFilter = (nextFilter: ProspectFilter) => {
    setFilter(nextFilter);
    listOrigin.unfreeze();
  };
  const orderKey = listOrigin.origin ? 'nearestFirst' : 'byName';
  const header = (
    <TabHeader
      title={t('title')}
      subtitle={
        totalCount
          ? t(isMapShown ? 'onMap' : orderKey, { count: totalCount, territory: territory.name })
          : territory.name
      }
      trailing={
        <IconButton
          icon={isMapShown ? List : MapIcon}
          label={t(isMapShown ? 'showList' : 'showMap')}
          onPress={() => setIsMapShown(!isMapShown)}
        />
      }
    />
  );
  const isSortedByName = hasProviders && !position;
  const notices = (
    <Column gap={8}>
      {isOffline && (
        <Notice icon={CloudOff} title={t('needsSignal')} message={t('offlineMessage')} />
      )}
      {isSortedByName && <NoPositionNotice title={t('sortedByName')} {...locationAccess} />}
    </Column>
  );

  return (
    <Screen
      header={header}
      toolbar={hasProviders && <ProspectFilters filter={filter} onChange={changeFilter} />}
      footer={<ProspectActions isOffline={isOffline} />}
      isScrollable={false}
    >
      {isMapShown ? (
        <ProspectMap territory={territory} filter={filter} position={position} />
      ) : (
        <ProspectList
          filter={filter}
          position={position}
          listOrigin={listOrigin}
          header={isOffline || isSortedByName ? notices : undefined}
          empty={
            <NoProspects
              isLoading={totalCount === undefined || !hasSynced}
              hasProviders={hasProviders}
              onClearFilter={() => changeFilter(EMPTY_PROSPECT_FILTER)}
            />
          }
        />
      )}
    </Screen>
  );
}
