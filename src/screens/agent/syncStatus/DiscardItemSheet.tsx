import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { useLocalMutation } from '@hooks/queries/useMutations';
import type { QueueItem } from '@models/queue';
import { discardRefusedItem } from '@services/queue/refusedItems';

const ENTITIES_WITH_OWN_MESSAGE = ['provider', 'package', 'visit', 'media'] as const;

interface DiscardItemSheetProps {
  /** Null closes the sheet. */
  item: QueueItem | null;
  onClose: () => void;
}

export function DiscardItemSheet({ item, onClose }: DiscardItemSheetProps): ReactNode {
  const { t } = useTranslation('sync');
  const discard = useLocalMutation(discardRefusedItem, { onSuccess: onClose });
  if (!item) {
    return null;
  }
  const messageKey = ENTITIES_WITH_OWN_MESSAGE.find((entity) => entity === item.entity) ?? 'other';
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('discardTitle', { entity: t(`entities.${item.entity}`) })}
      message={t(`discardMessages.${messageKey}`)}
      confirm={{
        variant: 'destructive',
        label: t('discard'),
        isLoading: discard.isPending,
        onPress: () => discard.mutate(item),
      }}
    />
  );
}
