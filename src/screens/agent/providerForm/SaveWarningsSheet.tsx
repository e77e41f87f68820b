import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderTile } from '@components/domain/ProviderTile';
import { RowGroup } from '@components/ui/Card';
import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { formatDistance } from '@i18n/format';
import type { SaveWarnings } from '@services/providers/saveWarnings';
import { joinDetails } from '@utils/text';

const MAX_DUPLICATE_COUNT = 5;

interface SaveWarningsSheetProps {
  warnings: SaveWarnings;
  onConfirm: () => void;
  onClose: () => void;
}

export function SaveWarningsSheet({
  warnings,
  onConfirm,
  onClose,
}: SaveWarningsSheetProps): ReactNode {
  const { t } = useTranslation(['providers', 'checkIn']);
  const navigation = useNavigation();
  const hasDuplicates = warnings.duplicates.length > 0;
  const openProvider = (providerId: string) => {
    onClose();
    navigation.navigate('ProviderDetail', { providerId });
  };
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t(hasDuplicates ? 'duplicates.title' : 'pin.outsideTitle')}
      message={t(hasDuplicates ? 'duplicates.message' : 'pin.outsideMessage')}
      cancelLabel={t('duplicates.keepEditing')}
      confirm={{ label: t('duplicates.saveAnyway'), onPress: onConfirm }}
    >
      {hasDuplicates && (
        <RowGroup>
          {warnings.duplicates
            .slice(0, MAX_DUPLICATE_COUNT)
            .map(({ provider, cause, distanceM }) => (
              <ListRow
                key={provider.id}
                title={provider.businessName}
                subtitle={joinDetails(
                  t(`duplicates.${cause}`),
                  t('checkIn:away', { distance: formatDistance(distanceM) }),
                )}
                leading={<ProviderTile provider={provider} />}
                onPress={() => openProvider(provider.id)}
              />
            ))}
        </RowGroup>
      )}
      {hasDuplicates && warnings.isOutsideTerritory && (
        <Notice icon={MapPinOff} color="warning" title={t('pin.outsideTitle')} />
      )}
    </ConfirmSheet>
  );
}
