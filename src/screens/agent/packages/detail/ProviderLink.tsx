import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderTile } from '@components/domain/ProviderTile';
import { RowGroup } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { useNavigateOrPop } from '@hooks/useNavigateOrPop';
import type { Provider } from '@models/provider';

export function ProviderLink({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation('packages');
  const navigateOrPop = useNavigateOrPop();
  return (
    <RowGroup>
      <ListRow
        title={t('detail.provider')}
        subtitle={t('detail.openProvider')}
        leading={<ProviderTile provider={provider} />}
        onPress={() => navigateOrPop('ProviderDetail', { providerId: provider.id })}
      />
    </RowGroup>
  );
}
