import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PackageStateBadge } from '@components/domain/StatusBadges';
import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { useNextRevisits } from '@hooks/queries/useRevisits';
import { useNavigateOrPop } from '@hooks/useNavigateOrPop';
import { useNow } from '@hooks/useNow';
import { formatDayAndTime } from '@i18n/format';
import { formatPhone } from '@models/phone';
import type { Provider } from '@models/provider';
import type { ProviderDetails } from '@models/providerProgress';
import { isRevisitOverdue, type Revisit } from '@models/revisit';
import { joinDetails } from '@utils/text';

export function ProviderRows({
  details: { provider, packages },
}: {
  details: ProviderDetails;
}): ReactNode {
  const { t } = useTranslation('providers');
  const navigateOrPop = useNavigateOrPop();
  const revisit = useNextRevisits().data?.[provider.id];
  return (
    <RowGroup>
      <ContactRow provider={provider} />
      {revisit && <NextRevisitRow revisit={revisit} />}
      {packages.map(({ id, state, updatedAt }) => (
        <ListRow
          key={id}
          title={t('detail.package')}
          subtitle={formatDayAndTime(updatedAt)}
          leading={<IconTile icon={FolderCheck} />}
          keepsLeading
          trailing={<PackageStateBadge state={state} />}
          onPress={() => navigateOrPop('PackageDetail', { packageId: id })}
        />
      ))}
    </RowGroup>
  );
}

function ContactRow({ provider: { id, contactName, phone } }: { provider: Provider }): ReactNode {
  const { t } = useTranslation('providers');
  const navigation = useNavigation();
  if (!phone) {
    return (
      <ListRow
        title={t('detail.addPhone')}
        subtitle={joinDetails(contactName, t('detail.addPhoneHint'))}
        leading={<IconTile icon={UserPlus} color="warning" />}
        onPress={() => navigation.navigate('ProviderForm', { providerId: id })}
      />
    );
  }
  return (
    <ListRow
      title={contactName || t('detail.contact')}
      subtitle={formatPhone(phone)}
      leading={<IconTile icon={User} />}
    />
  );
}

function NextRevisitRow({ revisit }: { revisit: Revisit }): ReactNode {
  const { t } = useTranslation('providers');
  const navigation = useNavigation();
  const isOverdue = isRevisitOverdue(revisit, useNow());
  return (
    <ListRow
      title={t(isOverdue ? 'detail.overdueRevisit' : 'detail.nextRevisit')}
      subtitle={joinDetails(formatDayAndTime(revisit.dueAt), revisit.reason)}
      leading={<IconTile icon={CalendarClock} color={isOverdue ? 'warning' : 'textSecondary'} />}
      onPress={() => navigation.navigate('RevisitForm', { revisitId: revisit.id })}
    />
  );
}
