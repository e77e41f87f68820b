import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/ui/Card';
import { IconButton } from '@components/ui/IconButton';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Sheet } from '@components/ui/Sheet';
import type { Provider } from '@models/provider';

export function ProviderMenu({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation('providers');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { id: providerId, businessName } = provider;
  const openForm = () => {
    setIsOpen(false);
    navigation.navigate('ProviderForm', { providerId });
  };
  const openDeletionRequest = () => {
    setIsOpen(false);
    navigation.navigate('RequestDeletion', { providerId, businessName });
  };
  return (
    <>
      <IconButton icon={Ellipsis} label={t('detail.more')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={businessName} isUserText>
        <RowGroup>
          <ListRow
            title={t('detail.edit')}
            subtitle={t('detail.editHint')}
            leading={<IconTile icon={Pencil} />}
            onPress={openForm}
          />
          <ListRow
            title={t('detail.requestDeletion')}
            subtitle={t('detail.requestDeletionHint')}
            leading={<IconTile icon={Trash} color="error" />}
            onPress={openDeletionRequest}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
