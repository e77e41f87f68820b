import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { postDeletionConfirmation, postDeletionDecline } from '@api/endpoints/privacy';
import { hasStatus } from '@api/errors';
import { ErrorNotice } from '@components/domain/ErrorNotice';
import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { useRemoteMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import type { Schemas } from '@models/apiTypes';
import { DeclineRequestSheet } from './DeclineRequestSheet';

interface DeletionActionsProps {
  request: Schemas['DeletionRequestSummary'];
}

export function DeletionActions({ request }: DeletionActionsProps): ReactNode {
  const { t } = useTranslation('deletion');
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'erase' | 'decline' | null>(null);

  const buildCallbacks = (successMessage: string) => ({
    onSuccess: () => {
      closeSheet();
      showToast({ message: successMessage });
    },
    // Any other failure shows in the sheet, which stays open for a retry.
    onError: (error: Error) => {
      if (hasStatus(error, 409)) {
        closeSheet();
        showToast({ kind: 'info', message: t('detail.alreadyDecided') });
      }
    },
  });
  const erase = useRemoteMutation(
    (api) => postDeletionConfirmation(api, request.id),
    buildCallbacks(t('erase.done')),
  );
  const decline = useRemoteMutation(
    (api, reason: string) => postDeletionDecline(api, request.id, { reason }),
    buildCallbacks(t('decline.done')),
  );

  function closeSheet(): void {
    setOpenSheet(null);
    erase.reset();
    decline.reset();
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('decline.action')}
        onPress={() => setOpenSheet('decline')}
        fills
      />
      <Button
        variant="destructive"
        icon={Trash}
        label={t('erase.action')}
        onPress={() => setOpenSheet('erase')}
        fills
      />
      <ConfirmSheet
        isOpen={openSheet === 'erase'}
        onClose={closeSheet}
        title={t('erase.title', { businessName: request.businessName })}
        isUserText
        message={t('erase.message')}
        notice={erase.error && <ErrorNotice error={erase.error} />}
        confirm={{
          variant: 'destructive',
          label: t('erase.confirm'),
          isLoading: erase.isPending,
          onPress: erase.mutate,
        }}
      />
      <DeclineRequestSheet
        isOpen={openSheet === 'decline'}
        isSaving={decline.isPending}
        error={decline.error}
        onClose={closeSheet}
        onDecline={decline.mutate}
      />
    </ButtonRow>
  );
}
