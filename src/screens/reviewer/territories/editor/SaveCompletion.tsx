import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import type { TerritoryDetail } from '@models/territory';
import { MoveProvidersSheet } from '@screens/reviewer/territories/MoveProvidersSheet';

interface SaveCompletionProps {
  territory: TerritoryDetail;
  isNew: boolean;
}

/** Offers the provider moves that the saved outline calls for, then shows the territory. */
export function SaveCompletion({ territory, isNew }: SaveCompletionProps): ReactNode {
  const navigation = useNavigation();
  const [isOfferOpen, setIsOfferOpen] = useState(territory.proposedMoves.length > 0);
  const territoryId = territory.id;
  useEffect(() => {
    if (!isOfferOpen) {
      navigation.dispatch(
        isNew ? StackActions.replace('TerritoryDetail', { territoryId }) : StackActions.pop(),
      );
    }
  }, [isNew, isOfferOpen, navigation, territoryId]);
  return (
    isOfferOpen && (
      <MoveProvidersSheet territory={territory} onClose={() => setIsOfferOpen(false)} />
    )
  );
}
