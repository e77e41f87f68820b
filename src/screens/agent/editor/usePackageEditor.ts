import { useState } from 'react';

import { useLocalMutation } from '@hooks/queries/useMutations';
import { useNow } from '@hooks/useNow';
import { type Checklist, evaluateChecklist } from '@models/checklist';
import { type EditorStep, PACKAGE_STEPS, type PackageDetails } from '@models/package';
import { type PackageEdits, updatePackageFields } from '@services/packages/editPackage';
import { type StepHistory, useStepHistory } from './useStepHistory';

export const EDITOR_STEPS: EditorStep[] = [...PACKAGE_STEPS, 'review'];

export interface PackageEditor extends StepHistory {
  /** The stored package with everything that was typed, saved yet or not. */
  details: PackageDetails;
  checklist: Checklist;
  saveStatus: 'saved' | 'saving' | 'failed';
  saveError: Error | null;
  /** Shows changes at once and saves them. Without changes, it retries a failed save. */
  applyEdits: (changes?: PackageEdits) => void;
  /** Skips to Review when nothing is missing. */
  openNextStep: () => void;
}

export interface StepProps {
  editor: PackageEditor;
}

function selectInitialStep({ serverCopy }: PackageDetails, checklist: Checklist): EditorStep {
  const stepsToFix = serverCopy?.state === 'returned' ? serverCopy.reviewSteps : [];
  const openSteps = [...stepsToFix, ...checklist.incompleteSteps];
  return PACKAGE_STEPS.find((step) => openSteps.includes(step)) ?? 'review';
}

export function usePackageEditor(
  storedDetails: PackageDetails,
  requestedStep: EditorStep | undefined,
): PackageEditor {
  const now = useNow();
  // Inputs render from this state: a value read back from the database would lag behind typing.
  const [edits, setEdits] = useState<PackageEdits>({});
  const [saveError, setSaveError] = useState<Error | null>(null);
  const save = useLocalMutation(
    (context, allEdits: PackageEdits) => updatePackageFields(context, storedDetails.id, allEdits),
    { onSuccess: () => setSaveError(null), onError: setSaveError },
  );

  const applyEdits = (changes: PackageEdits = {}) => {
    const allEdits = { ...edits, ...changes, captions: { ...edits.captions, ...changes.captions } };
    setEdits(allEdits);
    // Each save carries all the edits, so it also repairs an earlier save that failed.
    save.mutate(allEdits);
  };

  const { captions, ...fields } = edits;
  // An item with an unchanged caption keeps its identity, so its memoized card does not render.
  const media = storedDetails.media.map((item) => {
    const caption = captions?.[item.id] ?? item.caption;
    return caption === item.caption ? item : { ...item, caption };
  });
  const details = { ...storedDetails, ...fields, media };
  const checklist = evaluateChecklist(details, now);
  const history = useStepHistory(requestedStep ?? selectInitialStep(details, checklist));
  const followingStep = EDITOR_STEPS[EDITOR_STEPS.indexOf(history.step) + 1] ?? 'review';
  const openNextStep = () => history.openStep(checklist.isComplete ? 'review' : followingStep);
  const saveProgress = save.isPending ? 'saving' : 'saved';
  return {
    ...history,
    openNextStep,
    details,
    checklist,
    saveStatus: saveError ? 'failed' : saveProgress,
    saveError,
    applyEdits,
  };
}
