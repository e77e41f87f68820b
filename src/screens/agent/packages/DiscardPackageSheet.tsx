import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { useLocalMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import type { PackageDetails } from '@models/package';
import { discardDraft, restoreServerCopy } from '@services/packages/packageLifecycle';

const USE_CASES = { discardDraft, discardChanges: restoreServerCopy };

/** A package that was ever submitted cannot be deleted; only its local changes can. */
export function getDiscardKind(draft: PackageDetails): keyof typeof USE_CASES {
  return draft.serverCopy?.submittedAt ? 'discardChanges' : 'discardDraft';
}

interface DiscardPackageSheetProps {
  draft: PackageDetails;
  onClose: () => void;
}

export function DiscardPackageSheet({ draft, onClose }: DiscardPackageSheetProps): ReactNode {
  const { t } = useTranslation('packages');
  const showToast = useToast();
  const kind = getDiscardKind(draft);
  const discard = useLocalMutation(USE_CASES[kind], {
    onSuccess: () => {
      onClose();
      showToast({ kind: 'success', message: t(`${kind}.done`) });
    },
  });
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t(`${kind}.title`)}
      message={t(`${kind}.message`, { name: draft.provider.businessName })}
      confirm={{
        variant: 'destructive',
        label: t('discard'),
        isLoading: discard.isPending,
        onPress: () => discard.mutate(draft.id),
      }}
    />
  );
}
