import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CategoryTile } from '@components/domain/ProviderTile';
import { ProviderStatusBadge } from '@components/domain/StatusBadges';
import { CheckInMap } from '@components/map/CheckInMap';
import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { useCategoryFormatter } from '@hooks/queries/useCategories';
import type { Schemas } from '@models/apiTypes';
import { formatPhone } from '@models/phone';
import { CallButton } from './CallButton';

export function ProviderProfile({
  provider,
  territory,
  visits,
}: Omit<Schemas['ProviderOverview'], 'packages'>): ReactNode {
  const { t } = useTranslation(['territories', 'providers']);
  const formatCategories = useCategoryFormatter();
  const { categoryIds, status, contactName, phone, address, pinSource } = provider;
  return (
    <RowGroup>
      <CheckInMap
        provider={provider}
        territory={territory.polygon}
        checkIns={visits}
        style={styles.map}
      />
      <ListRow
        title={formatCategories(categoryIds) || t('provider.noServices')}
        leading={<CategoryTile categoryId={categoryIds[0]} />}
        keepsLeading
        trailing={<ProviderStatusBadge status={status} />}
      />
      <ListRow
        title={contactName || t('provider.noContact')}
        subtitle={phone ? formatPhone(phone) : t('provider.noPhone')}
        leading={<IconTile icon={User} />}
        keepsLeading
        trailing={phone !== null && <CallButton phone={phone} />}
      />
      <ListRow
        title={address || t('provider.noAddress')}
        subtitle={t(`providers:pinSource.${pinSource}`)}
        leading={<IconTile icon={MapPin} />}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ map: { height: 210 } });
