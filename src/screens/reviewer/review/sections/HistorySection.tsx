import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildEventEntries } from '@components/domain/packageEvents';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Timeline } from '@components/ui/Timeline';
import type { ReviewEvent } from '@models/review';

export function HistorySection({ events }: { events: ReviewEvent[] }): ReactNode {
  const { t } = useTranslation('review');
  return (
    <>
      <SectionHeader title={t('history')} />
      <Timeline entries={buildEventEntries(events, ({ actorName }) => actorName)} />
    </>
  );
}
