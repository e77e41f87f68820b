import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { postPackageDecision } from '@api/endpoints/reviews';
import { hasStatus } from '@api/errors';
import { useRemoteMutation } from '@hooks/queries/useMutations';
import { useDevice } from '@hooks/useServices';
import { useToast } from '@hooks/useToast';
import type { DecisionKind, PackageDecision, PackageReview } from '@models/review';

export interface DecisionController {
  /** The decision whose sheet is open. */
  openKind: DecisionKind | null;
  isSaving: boolean;
  error: Error | null;
  openSheet: (kind: DecisionKind) => void;
  closeSheet: () => void;
  saveDecision: (decision: PackageDecision) => void;
}

export interface DecisionFormProps {
  review: PackageReview;
  controller: DecisionController;
}

export function useDecision(
  review: PackageReview,
  onDecided: (kind: DecisionKind) => void,
): DecisionController {
  const { t } = useTranslation('review');
  const { haptics } = useDevice();
  const showToast = useToast();
  const { id, version } = review.package;
  const [sheet, setSheet] = useState<{ kind: DecisionKind; version: number } | null>(null);

  const mutation = useRemoteMutation(
    (api, decision: PackageDecision) => postPackageDecision(api, id, { ...decision, version }),
    {
      onSuccess: (_status, { decision }) => {
        haptics.trigger(decision === 'approved' ? 'success' : 'impact');
        onDecided(decision);
      },
      onError: (error) => {
        if (hasStatus(error, 409)) {
          setSheet(null);
          showToast({ kind: 'info', message: t('conflict') });
        }
      },
    },
  );

  return {
    // A sheet closes when another reviewer changes the package beneath it.
    openKind: sheet?.version === version ? sheet.kind : null,
    isSaving: mutation.isPending,
    error: mutation.error,
    openSheet: (kind) => {
      mutation.reset();
      setSheet({ kind, version });
    },
    closeSheet: () => setSheet(null),
    saveDecision: mutation.mutate,
  };
}
