import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { TabHeader } from '@components/ui/ScreenHeader';
import { useFirstSyncState } from '@hooks/queries/useFirstSyncState';
import { isRevisitDue, isRevisitOverdue, type Revisit } from '@models/revisit';
import { joinDetails } from '@utils/text';

function formatDueCounts(revisits: Revisit[], now: number, t: TFunction<'revisits'>): string {
  const overdueCount = revisits.filter((revisit) => isRevisitOverdue(revisit, now)).length;
  const todayCount = revisits.filter((revisit) => isRevisitDue(revisit, now)).length - overdueCount;
  return joinDetails(
    todayCount > 0 && t('todayCount', { count: todayCount }),
    overdueCount > 0 && t('overdueCount', { count: overdueCount }),
  );
}

interface RevisitsHeaderProps {
  /** Undefined while loading and after an error. */
  revisits: Revisit[] | undefined;
  now: number;
}

export function RevisitsHeader({ revisits, now }: RevisitsHeaderProps): ReactNode {
  const { t } = useTranslation('revisits');
  const { navigate } = useNavigation();
  const emptySubtitle = useFirstSyncState() === 'complete' ? t('nothingDue') : undefined;
  return (
    <TabHeader
      title={t('title')}
      subtitle={revisits && (formatDueCounts(revisits, now, t) || emptySubtitle)}
      trailing={
        <Button
          variant="secondary"
          isCompact
          icon={Route}
          label={t('planRoute')}
          onPress={() => navigate('DayRoute')}
        />
      }
    />
  );
}
