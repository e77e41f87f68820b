import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';

export function NoTerritoryCard(): ReactNode {
  const { t } = useTranslation('prospects');
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title={t('noTerritory.title')}
        subtitle={t('noTerritory.message')}
        leading={<IconTile icon={MapIcon} color="primaryForeground" />}
        onPress={() => navigation.navigate('AgentTabs', { screen: 'Messages' })}
      />
    </RowGroup>
  );
}
