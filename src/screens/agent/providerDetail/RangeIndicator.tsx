import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusLine } from '@components/ui/StatusLine';
import { useTerritory } from '@hooks/queries/useProfile';
import type { LiveLocation } from '@hooks/useLocation';
import { formatDistance } from '@i18n/format';
import type { Provider } from '@models/provider';
import { deriveCheckInState } from '@models/visit';
import { joinDetails } from '@utils/text';

interface RangeIndicatorProps {
  provider: Provider;
  location: LiveLocation;
}

/** Predicts the outcome of a check-in from the live position. */
export function RangeIndicator({
  provider,
  location: { fix, blocker },
}: RangeIndicatorProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const { data: territory } = useTerritory();
  const state = deriveCheckInState(fix, provider, territory?.polygon ?? [], false);
  const fixColor = state.status === 'accepted' ? 'success' : 'warning';
  const isOutOfRange = state.status === 'too_far' || state.status === 'outside_territory';
  const detail =
    'fix' in state
      ? joinDetails(
          t('away', { distance: formatDistance(state.distanceM) }),
          !isOutOfRange && t('accuracy', { distance: formatDistance(state.fix.accuracyM) }),
        )
      : undefined;
  return (
    <StatusLine
      icon={blocker ? LocateOff : LocateFixed}
      color={fix ? fixColor : 'textSecondary'}
      label={blocker ? t(`blockers.${blocker}.title`) : t(`range.${state.status}`)}
      detail={detail}
    />
  );
}
