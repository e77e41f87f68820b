import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderTile } from '@components/domain/ProviderTile';
import { RowGroup } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import type { Provider } from '@models/provider';

export function ProviderLink({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation('packages');
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title={t('detail.provider')}
        subtitle={t('detail.openProvider')}
        leading={<ProviderTile provider={provider} />}
        onPress={() => navigation.navigate('ProviderDetail', { providerId: provider.id })}
      />
    </RowGroup>
  );
}
