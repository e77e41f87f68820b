import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@components/ui/SectionHeader';
import { Timeline, type TimelineEntry } from '@components/ui/Timeline';
import type { Schemas } from '@models/apiTypes';
import { formatInLagos } from '@utils/time';

const DATE_PATTERN = 'd MMM yyyy';

export function AssignmentHistory({
  assignments,
}: {
  assignments: Schemas['AssignmentPeriod'][];
}): ReactNode {
  const { t } = useTranslation('territories');
  if (assignments.length === 0) {
    return null;
  }
  const entries = assignments.map(({ agentName: title, startedAt, endedAt }): TimelineEntry => {
    const start = formatInLagos(startedAt, DATE_PATTERN);
    if (!endedAt) {
      return { icon: UserCheck, color: 'success', title, subtitle: t('detail.started', { start }) };
    }
    const subtitle = t('detail.period', { start, end: formatInLagos(endedAt, DATE_PATTERN) });
    return { icon: UserMinus, color: 'textSecondary', title, subtitle };
  });
  return (
    <>
      <SectionHeader title={t('detail.history')} />
      <Timeline entries={entries} />
    </>
  );
}
