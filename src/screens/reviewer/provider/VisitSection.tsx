import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/ui/Card';
import { Notice } from '@components/ui/Notice';
import { SectionHeader } from '@components/ui/SectionHeader';
import type { Schemas } from '@models/apiTypes';
import { VisitRow } from './VisitRow';

const COLLAPSED_VISIT_COUNT = 4;

interface VisitSectionProps {
  title: string;
  visits: Schemas['VisitListItem'][];
  linksToProvider?: boolean;
}

export function VisitSection({ title, visits, linksToProvider }: VisitSectionProps): ReactNode {
  const { t } = useTranslation('territories');
  const [maxRowCount, setMaxRowCount] = useState(COLLAPSED_VISIT_COUNT);
  const expandLink = visits.length > maxRowCount && {
    detail: t('detail.showMore', { count: visits.length - maxRowCount }),
    onDetailPress: () => setMaxRowCount(Infinity),
  };
  const rows = visits
    .slice(0, maxRowCount)
    .map((visit) => <VisitRow key={visit.id} visit={visit} linksToProvider={linksToProvider} />);
  return (
    <>
      <SectionHeader title={title} {...expandLink} />
      {rows.length > 0 ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        <Notice icon={MapPin} message={t('provider.noVisits')} />
      )}
    </>
  );
}
