import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Sheet } from '@components/ui/Sheet';
import { useLocalMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import { formatDayAndTime } from '@i18n/format';
import type { RevisitDetails } from '@models/revisit';
import { deleteRevisit } from '@services/revisits/editRevisit';
import { joinDetails } from '@utils/text';

interface RevisitActionsSheetProps {
  revisit: RevisitDetails;
  onClose: () => void;
}

/** Both steps render one Sheet, because iOS cannot present a modal while another is closing. */
export function RevisitActionsSheet({ revisit, onClose }: RevisitActionsSheetProps): ReactNode {
  const { t } = useTranslation(['revisits', 'common']);
  const { navigate } = useNavigation();
  const showToast = useToast();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deletion = useLocalMutation(deleteRevisit, {
    onSuccess: () => showToast({ message: t('actions.deleted') }),
  });
  const { providerId, provider } = revisit;
  const dueText = formatDayAndTime(revisit.dueAt);
  const closeAndRun = (action: () => void) => () => {
    action();
    onClose();
  };

  if (isConfirmingDeletion) {
    return (
      <Sheet
        isOpen
        onClose={onClose}
        title={t('actions.deleteTitle')}
        message={joinDetails(provider.businessName, dueText)}
        footer={
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common:actions.cancel')}
              onPress={onClose}
              fills
            />
            <Button
              variant="destructive"
              label={t('actions.delete')}
              onPress={closeAndRun(() => deletion.mutate(revisit))}
              fills
            />
          </ButtonRow>
        }
      />
    );
  }
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={provider.businessName}
      isUserText
      message={joinDetails(dueText, revisit.reason)}
      footer={
        <Button
          label={t('actions.checkIn')}
          icon={MapPinCheck}
          onPress={closeAndRun(() => navigate('CheckIn', { providerId }))}
        />
      }
    >
      <RowGroup>
        <ListRow
          title={t('actions.viewProvider')}
          subtitle={provider.address}
          leading={<IconTile icon={Store} />}
          onPress={closeAndRun(() => navigate('ProviderDetail', { providerId }))}
        />
        <ListRow
          title={t('actions.edit')}
          leading={<IconTile icon={CalendarClock} />}
          onPress={closeAndRun(() => navigate('RevisitForm', { revisitId: revisit.id }))}
        />
        <ListRow
          title={t('actions.delete')}
          leading={<IconTile icon={Trash} color="error" />}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
