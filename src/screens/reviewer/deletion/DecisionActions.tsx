import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { postDeletionConfirmation, postDeletionDecline } from '@api/endpoints/privacy';
import { hasStatus } from '@api/errors';
import { Button } from '@components/ui/Button';
import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { Row } from '@components/ui/Stack';
import { useRemoteMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import type { Schemas } from '@models/apiTypes';
import { describeError } from '@services/describeError';
import { DeclineSheet } from './DeclineSheet';

interface DecisionActionsProps {
  request: Schemas['DeletionRequestSummary'];
}

export function DecisionActions({ request }: DecisionActionsProps): ReactNode {
  const { t } = useTranslation('deletion');
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'erase' | 'decline' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const showError = (error: Error) => {
    const message = hasStatus(error, 409) ? t('detail.alreadyDecided') : describeError(error);
    showToast({ kind: 'error', message });
  };
  const erase = useRemoteMutation(
    (api) => postDeletionConfirmation(api, request.id).finally(closeSheet),
    { onSuccess: () => showToast({ message: t('erase.done') }), onError: showError },
  );
  const decline = useRemoteMutation(
    (api, reason: string) => postDeletionDecline(api, request.id, { reason }).finally(closeSheet),
    { onSuccess: () => showToast({ message: t('decline.done') }), onError: showError },
  );

  return (
    <Row gap={10}>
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
        confirm={{
          variant: 'destructive',
          label: t('erase.confirm'),
          isLoading: erase.isPending,
          onPress: erase.mutate,
        }}
      />
      <DeclineSheet
        isOpen={openSheet === 'decline'}
        isSaving={decline.isPending}
        onClose={closeSheet}
        onDecline={decline.mutate}
      />
    </Row>
  );
}
