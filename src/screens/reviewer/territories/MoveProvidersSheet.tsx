import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { moveProviders } from '@api/endpoints/territories';
import { ErrorNotice } from '@components/domain/ErrorNotice';
import { RowGroup } from '@components/ui/Card';
import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { useRemoteMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import type { TerritoryDetail } from '@models/territory';
import { sumBy } from '@utils/collections';

interface MoveProvidersSheetProps {
  territory: TerritoryDetail;
  onClose: () => void;
}

export function countMovableProviders({ proposedMoves }: TerritoryDetail): number {
  return sumBy(proposedMoves, (move) => move.providerCount);
}

export function MoveProvidersSheet({ territory, onClose }: MoveProvidersSheetProps): ReactNode {
  const { t } = useTranslation('territories');
  const showToast = useToast();
  const { mutate, isPending, error } = useRemoteMutation(
    (api) => moveProviders(api, territory.id),
    {
      onSuccess: ({ movedCount }) => {
        showToast({ message: t('moves.moved', { count: movedCount }) });
        onClose();
      },
      // The sheet shows the error instead of a toast.
      onError: () => undefined,
    },
  );
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('moves.title', { count: countMovableProviders(territory) })}
      message={t('moves.message')}
      notice={error && <ErrorNotice error={error} />}
      cancelLabel={t('moves.later')}
      confirm={{ label: t('moves.confirm'), onPress: mutate, isLoading: isPending }}
    >
      <RowGroup>
        {territory.proposedMoves.map(({ sourceName, destinationName, providerCount }) => (
          <ListRow
            key={`${sourceName}/${destinationName}`}
            title={t('moves.to', {
              providers: t('providerCount', { count: providerCount }),
              name: destinationName,
            })}
            subtitle={t('moves.from', { name: sourceName })}
            leading={<IconTile icon={ArrowRightLeft} color="primaryForeground" />}
          />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
