import { useIsFocused } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { NoPositionNotice } from '@components/domain/NoPositionNotice';
import { IconButton } from '@components/ui/IconButton';
import { Screen } from '@components/ui/Screen';
import { TabHeader } from '@components/ui/ScreenHeader';
import { useProspectCounts } from '@hooks/queries/useProspects';
import { useBackButton } from '@hooks/useBackButton';
import { usePosition } from '@hooks/useLocation';
import { EMPTY_PROSPECT_FILTER, type ProspectFilter } from '@models/provider';
import type { Territory } from '@models/territory';
import { NoProspects } from './NoProspects';
import { ProspectFilters } from './ProspectFilters';
import { ProspectList } from './ProspectList';
import { ProspectMap } from './ProspectMap';
import { ProspectsFooter } from './ProspectsFooter';
import { useListOrigin } from './useListOrigin';

export function TerritoryProspects({ territory }: { territory: Territory }): ReactNode {
  const { t } = useTranslation('prospects');
  // The footer would rise with the keyboard and cover the search results.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { position, ...locationAccess } = usePosition();
  const listOrigin = useListOrigin(position);
  const [filter, setFilter] = useState(EMPTY_PROSPECT_FILTER);
  const [isMapShown, setIsMapShown] = useState(false);
  const totalCount = useProspectCounts('').data?.all;
  const hasProviders = Boolean(totalCount);
  useBackButton(useIsFocused() && isMapShown, () => setIsMapShown(false));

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
  const positionNotice = hasProviders && !position && !isMapShown && (
    <NoPositionNotice title={t('sortedByName')} {...locationAccess} />
  );

  return (
    <Screen
      header={header}
      toolbar={hasProviders && <ProspectFilters filter={filter} onChange={changeFilter} />}
      footer={!isKeyboardVisible && <ProspectsFooter positionNotice={positionNotice} />}
      isScrollable={false}
    >
      {isMapShown ? (
        <ProspectMap territory={territory} filter={filter} position={position} />
      ) : (
        <ProspectList
          filter={filter}
          position={position}
          listOrigin={listOrigin}
          empty={
            <NoProspects
              isLoading={totalCount === undefined}
              hasProviders={hasProviders}
              onClearFilter={() => changeFilter(EMPTY_PROSPECT_FILTER)}
            />
          }
        />
      )}
    </Screen>
  );
}
