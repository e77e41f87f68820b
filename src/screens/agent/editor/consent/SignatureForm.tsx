import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { Column } from '@components/ui/Stack';
import { FieldMessage } from '@components/ui/TextField';
import type { SignaturePadHandle } from '@device/capture';
import { useLocalMutation } from '@hooks/queries/useMutations';
import { useViews } from '@hooks/useServices';
import type { PackageDetails } from '@models/package';
import { isValidSignature, type Stroke } from '@models/signature';
import { describeError } from '@services/describeError';
import { encodePhoto } from '@services/media/encodePhoto';
import { signConsent } from '@services/packages/consent';
import { lightColors } from '@theme/colors';
import { radii, spacing } from '@theme/layout';
import { StepHeading } from '../StepHeading';

interface SignatureFormProps {
  details: PackageDetails;
  onSigned: () => void;
  onClose: () => void;
}

/** A screen of its own that does not scroll, so that no stroke is taken for a scroll gesture. */
export function SignatureForm({ details, onSigned, onClose }: SignatureFormProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { SignaturePad } = useViews().capture;
  const padRef = useRef<SignaturePadHandle>(null);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();
  const save = useLocalMutation(
    async (context, pad: SignaturePadHandle) =>
      signConsent(context, details.id, await encodePhoto(await pad.readBitmap())),
    { onSuccess: onSigned, onError: (error) => setErrorMessage(describeError(error)) },
  );

  const changeStrokes = (newStrokes: Stroke[]) => {
    setStrokes(newStrokes);
    setErrorMessage(undefined);
  };
  const clearPad = () => {
    padRef.current?.clear();
    changeStrokes([]);
  };
  const saveSignature = () => {
    if (!isValidSignature(strokes)) {
      setErrorMessage(t(strokes.length === 0 ? 'consent.empty' : 'consent.tooSmall'));
    } else if (padRef.current) {
      save.mutate(padRef.current);
    }
  };

  const header = (
    <ScreenHeader
      title={t('common:mediaKind.signature')}
      subtitle={details.fullName || details.provider.businessName}
      onBack={onClose}
    />
  );
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('consent.clear')} onPress={clearPad} fills />
      <Button
        icon={Check}
        label={t('consent.save')}
        isLoading={save.isPending}
        onPress={saveSignature}
        fills
      />
    </ButtonRow>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <Column fills style={styles.content}>
        <StepHeading title={t('consent.padHeading')} message={t('consent.statement')} />
        <View role="group" aria-label={t('consent.padLabel')} style={styles.pad}>
          <SignaturePad ref={padRef} onChange={changeStrokes} />
        </View>
        <FieldMessage error={errorMessage} hint={t('consent.padHint')} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenMargin, paddingVertical: spacing.gap },
  pad: {
    height: 280,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: lightColors.primary,
    backgroundColor: lightColors.surface,
  },
});
