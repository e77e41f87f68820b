import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallbackScreen } from '@components/ui/QueryFallbackScreen';
import { useRevisit } from '@hooks/queries/useRevisits';
import type { StackScreenProps } from '@navigation/routes';
import { RevisitForm } from './RevisitForm';

export function RevisitFormScreen({
  route: { params },
}: StackScreenProps<'RevisitForm'>): ReactNode {
  return params?.revisitId ? (
    <SavedRevisitLoader revisitId={params.revisitId} />
  ) : (
    <RevisitForm savedRevisit={null} defaults={params} />
  );
}

function SavedRevisitLoader({ revisitId }: { revisitId: string }): ReactNode {
  const { t } = useTranslation('revisits');
  const revisitQuery = useRevisit(revisitId);
  if (revisitQuery.data) {
    return <RevisitForm savedRevisit={revisitQuery.data} />;
  }
  return (
    <QueryFallbackScreen
      title={t('form.editTitle')}
      query={revisitQuery}
      notFound={{
        icon: CalendarOff,
        title: t('form.missingTitle'),
        message: t('form.missingMessage'),
      }}
    />
  );
}
