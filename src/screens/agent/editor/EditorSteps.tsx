import { type ComponentType, type ReactNode, useEffect } from 'react';

import { DiscardChangesGuard } from '@components/ui/DiscardChangesGuard';
import { useLocalMutation } from '@hooks/queries/useMutations';
import type { EditorStep, PackageDetails } from '@models/package';
import { reopenPackage } from '@services/packages/packageLifecycle';
import { CategoriesStep } from './CategoriesStep';
import { ConsentStep } from './consent/ConsentStep';
import { DocumentsStep } from './documents/DocumentsStep';
import { IdentityStep } from './identity/IdentityStep';
import { PortfolioStep } from './portfolio/PortfolioStep';
import { ProfileStep } from './ProfileStep';
import { ReviewStep } from './review/ReviewStep';
import { type StepProps, usePackageEditor } from './usePackageEditor';

const STEP_COMPONENTS: Record<EditorStep, ComponentType<StepProps>> = {
  identity: IdentityStep,
  documents: DocumentsStep,
  profile: ProfileStep,
  categories: CategoriesStep,
  portfolio: PortfolioStep,
  consent: ConsentStep,
  review: ReviewStep,
};

interface EditorStepsProps {
  storedDetails: PackageDetails;
  requestedStep: EditorStep | undefined;
}

export function EditorSteps({ storedDetails, requestedStep }: EditorStepsProps): ReactNode {
  const editor = usePackageEditor(storedDetails, requestedStep);
  const { mutate: reopen } = useLocalMutation(reopenPackage);
  const { id, state } = storedDetails;

  // Only a draft can be submitted, and a returned package may need no edit but a new check-in.
  useEffect(() => {
    if (state === 'returned') {
      reopen(id);
    }
  }, [id, reopen, state]);

  const Step = STEP_COMPONENTS[editor.step];
  return (
    <>
      <Step editor={editor} />
      <DiscardChangesGuard isDirty={editor.saveError !== null} />
    </>
  );
}
