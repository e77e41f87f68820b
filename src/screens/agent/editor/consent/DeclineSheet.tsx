import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { useLocalMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import type { PackageDetails } from '@models/package';
import { discardDraft } from '@services/packages/packageLifecycle';

interface DeclineSheetProps {
  details: PackageDetails;
  isOpen: boolean;
  onClose: () => void;
}

/** Deletes the draft. A package that was ever submitted needs a deletion request instead. */
export function DeclineSheet({ details, ...sheetProps }: DeclineSheetProps): ReactNode {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const showToast = useToast();
  const discard = useLocalMutation(discardDraft, {
    onSuccess: () => {
      navigation.goBack();
      showToast({ message: t('decline.done') });
    },
  });

  const openDeletionRequest = () => {
    const { id: providerId, businessName } = details.provider;
    sheetProps.onClose();
    navigation.navigate('RequestDeletion', { providerId, businessName });
  };

  return details.serverCopy?.submittedAt ? (
    <ConfirmSheet
      {...sheetProps}
      title={t('decline.submittedTitle')}
      message={t('decline.submittedMessage')}
      confirm={{ label: t('decline.submittedConfirm'), onPress: openDeletionRequest }}
    />
  ) : (
    <ConfirmSheet
      {...sheetProps}
      title={t('decline.title')}
      message={t('decline.message')}
      confirm={{
        variant: 'destructive',
        label: t('decline.confirm'),
        isLoading: discard.isPending,
        onPress: () => discard.mutate(details.id),
      }}
    />
  );
}
