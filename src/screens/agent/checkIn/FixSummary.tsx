import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTerritory } from '@hooks/queries/useProfile';
import { formatDistance } from '@i18n/format';
import type { LocatedCheckInState } from '@models/visit';
import { joinDetails, preventLineBreaks } from '@utils/text';

/** The text "Inside Yaba · accurate to 9 m", or the distance where the title does not give it. */
export function FixSummary({ state }: { state: LocatedCheckInState }): ReactNode {
  const { t } = useTranslation('checkIn');
  const { data: territory } = useTerritory();
  const membership =
    territory && state.insideTerritory ? t('inside', { territory: territory.name }) : t('outside');
  return joinDetails(
    state.status === 'too_far' || state.status === 'outside_territory'
      ? membership
      : t('away', { distance: formatDistance(state.distanceM) }),
    t('accuracy', { distance: preventLineBreaks(formatDistance(state.fix.accuracyM)) }),
  );
}
