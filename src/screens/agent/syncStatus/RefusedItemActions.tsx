import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { Row } from '@components/ui/Stack';
import { useLocalMutation } from '@hooks/queries/useMutations';
import type { QueueEntity, QueueItem } from '@models/queue';
import { resendRefusedItem } from '@services/queue/refusedItems';

interface RefusedItemActionsProps {
  item: QueueItem;
  onDiscard: () => void;
}

/** An editable row opens in its form; any other can be sent again. */
export function RefusedItemActions({ item, onDiscard }: RefusedItemActionsProps): ReactNode {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const resend = useLocalMutation(resendRefusedItem);
  const formOpeners: Partial<Record<QueueEntity, () => void>> = {
    provider: () => navigation.navigate('ProviderForm', { providerId: item.entityId }),
    package: () =>
      navigation.navigate('PackageEditor', { packageId: item.entityId, step: 'review' }),
    revisit: () => navigation.navigate('RevisitForm', { revisitId: item.entityId }),
  };
  const openForm = item.op === 'upsert' ? formOpeners[item.entity] : undefined;
  return (
    <Row gap={8}>
      <Button variant="destructive" label={t('discard')} onPress={onDiscard} isCompact fills />
      <Button
        variant="secondary"
        label={t(openForm ? 'open' : 'sendAgain')}
        onPress={openForm ?? (() => resend.mutate(item))}
        isCompact
        fills
      />
    </Row>
  );
}
