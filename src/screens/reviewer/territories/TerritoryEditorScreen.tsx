import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { useTerritoryDetail, useTerritoryOutlines } from '@hooks/queries/useTerritories';
import type { StackScreenProps } from '@navigation/routes';
import { TerritoryEditor } from './editor/TerritoryEditor';
import { MapScreenSkeleton } from './MapScreenSkeleton';

export function TerritoryEditorScreen({ route }: StackScreenProps<'TerritoryEditor'>): ReactNode {
  const { t } = useTranslation('territories');
  const territoryId = route.params?.territoryId;
  const outlinesQuery = useTerritoryOutlines();
  const detailQuery = useTerritoryDetail(territoryId);
  const title = t(territoryId ? 'detail.edit' : 'list.add');
  if (outlinesQuery.data && (detailQuery.data || !territoryId)) {
    return (
      <TerritoryEditor
        title={title}
        territory={detailQuery.data}
        allTerritories={outlinesQuery.data.items}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView<unknown>
        query={outlinesQuery.data ? detailQuery : outlinesQuery}
        skeleton={<MapScreenSkeleton />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
