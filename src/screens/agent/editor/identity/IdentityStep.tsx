import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { FieldMessage } from '@components/ui/TextField';
import { useNow } from '@hooks/useNow';
import { type IdentityField, listInvalidFields, validateIdentity } from '@models/identity';
import { StepLayout } from '../StepLayout';
import type { StepProps } from '../usePackageEditor';
import { useVerification } from '../useVerification';
import { IdentityFields } from './IdentityFields';
import { VerificationFootnote, VerificationProgress } from './VerificationNotices';

export function IdentityStep({ editor }: StepProps): ReactNode {
  const { t } = useTranslation(['editor', 'verification']);
  const { checks, progress, request } = useVerification(editor.details);
  // Above the keyboard, a tall footer would leave no room for the fields.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const errors = validateIdentity(editor.details, useNow());
  const invalidFields = listInvalidFields(errors);
  // The fields that stopped the latest Verify now or Next.
  const [rejectedFields, setRejectedFields] = useState<IdentityField[]>([]);

  const runUnlessRejected = (fields: IdentityField[], action: () => void) => {
    Keyboard.dismiss();
    setRejectedFields(fields);
    if (fields.length === 0) {
      action();
    }
  };
  const verifyIdentity = () =>
    editor.checklist.incompleteSteps.includes('consent')
      ? editor.openStep('consent', { verifiesAfterSigning: true })
      : request();
  // An empty field can wait for later; a wrong one is best corrected now.
  const malformedFields = invalidFields.filter((field) => errors[field] !== 'missing');
  const uncorrectedNames = rejectedFields
    .filter((field) => errors[field])
    .map((field) => t(`identity.names.${field}`));
  const hasResult = checks.some(({ status }) => status !== 'pending');

  const footer = (
    <>
      {progress && !isKeyboardVisible && <VerificationProgress progress={progress} />}
      {uncorrectedNames.length > 0 && (
        <FieldMessage error={t('identity.checkFields', { fields: uncorrectedNames.join(', ') })} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={ShieldCheck}
          label={t(hasResult ? 'verification:verifyAgain' : 'verification:verifyNow')}
          isDisabled={editor.saveError !== null}
          onPress={() => runUnlessRejected(invalidFields, verifyIdentity)}
          fills
        />
        <Button
          label={t('next')}
          onPress={() => runUnlessRejected(malformedFields, editor.openNextStep)}
          fills
        />
      </ButtonRow>
    </>
  );
  return (
    <StepLayout editor={editor} footer={footer}>
      <IdentityFields
        editor={editor}
        errors={errors}
        rejectedFields={rejectedFields}
        checks={checks}
      />
      <VerificationFootnote checks={checks} />
    </StepLayout>
  );
}
