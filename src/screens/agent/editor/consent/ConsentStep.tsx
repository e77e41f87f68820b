import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Photo } from '@components/domain/Photo';
import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { FullScreenModal } from '@components/ui/FullScreenModal';
import { useLocalMutation } from '@hooks/queries/useMutations';
import { formatDayAndTime } from '@i18n/format';
import { findPhoto } from '@models/media';
import { setConsent } from '@services/packages/consent';
import { requestVerification } from '@services/packages/packageLifecycle';
import { lightColors } from '@theme/colors';
import { radii } from '@theme/layout';
import { joinDetails } from '@utils/text';
import { StepHeading } from '../StepHeading';
import { StepLayout } from '../StepLayout';
import type { StepProps } from '../usePackageEditor';
import { ConsentCheckbox } from './ConsentCheckbox';
import { DeclineSheet } from './DeclineSheet';
import { ProviderNotice } from './ProviderNotice';
import { SignatureForm } from './SignatureForm';

export function ConsentStep({ editor }: StepProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { details, verifiesAfterSigning } = editor;
  const [dialog, setDialog] = useState<'signature' | 'decline' | null>(null);
  const verify = useLocalMutation(requestVerification);
  const consent = useLocalMutation((context, isGiven: boolean) =>
    setConsent(context, details.id, isGiven),
  );
  const signature = findPhoto(details.media, 'signature');
  const isTicked = details.consentAt !== null;
  const signatureLabel = t('common:mediaKind.signature');

  const closeDialog = () => setDialog(null);
  const finishSigning = () => {
    closeDialog();
    if (verifiesAfterSigning) {
      verify.mutate(details.id);
      editor.openStep('identity');
    }
  };
  // Unticking a signed consent withdraws it.
  const toggleConsent = () =>
    signature && isTicked ? setDialog('decline') : consent.mutate(!isTicked);

  const signButton = { icon: PenLine, onPress: () => setDialog('signature') };
  const footer = (
    <>
      <ConsentCheckbox isChecked={isTicked} onPress={toggleConsent} />
      {signature ? (
        <ButtonRow>
          <Button variant="secondary" label={t('consent.signAgain')} fills {...signButton} />
          <Button label={t('next')} onPress={editor.openNextStep} fills />
        </ButtonRow>
      ) : (
        <Button
          label={t(isTicked ? 'consent.sign' : 'consent.tickFirst')}
          isDisabled={!isTicked}
          {...signButton}
        />
      )}
    </>
  );
  return (
    <StepLayout editor={editor} footer={footer}>
      {signature && details.consentAt ? (
        <>
          <StepHeading
            title={t('consent.doneHeading')}
            message={joinDetails(details.fullName, formatDayAndTime(details.consentAt))}
          />
          <Photo
            mediaId={signature.id}
            label={signatureLabel}
            contentFit="contain"
            style={styles.signature}
          />
        </>
      ) : (
        <StepHeading
          title={t('consent.heading')}
          message={t(verifiesAfterSigning ? 'consent.verifyMessage' : 'consent.message')}
        />
      )}
      <ProviderNotice />
      <Button
        variant="link"
        label={t('decline.action')}
        onPress={() => setDialog('decline')}
        isCompact
      />
      <DeclineSheet details={details} isOpen={dialog === 'decline'} onClose={closeDialog} />
      <FullScreenModal isOpen={dialog === 'signature'} label={signatureLabel} onClose={closeDialog}>
        <SignatureForm details={details} onSigned={finishSigning} onClose={closeDialog} />
      </FullScreenModal>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  signature: {
    height: 148,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: lightColors.border,
    backgroundColor: lightColors.surface,
  },
});
