import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { Screen } from '@components/ui/Screen';
import { useBackButton } from '@hooks/useBackButton';
import { useSession } from '@hooks/useServices';
import { MAX_BIOMETRIC_FAILURES } from '@models/appLock';
import { BiometricHero } from './BiometricHero';
import { LockedSignOutScreen } from './LockedSignOutScreen';
import { PasswordUnlockScreen } from './PasswordUnlockScreen';
import { useBiometricUnlock } from './useBiometricUnlock';

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { account } = useSession();
  const { fallbackReason, failureCount, isPrompting, showPrompt } = useBiometricUnlock();
  const [step, setStep] = useState<'biometrics' | 'password' | 'sign_out'>('biometrics');

  useBackButton(step !== 'biometrics', () =>
    setStep(step === 'sign_out' ? 'password' : 'biometrics'),
  );

  if (step === 'sign_out') {
    return <LockedSignOutScreen onCancel={() => setStep('password')} />;
  }
  if (step === 'password' || fallbackReason) {
    return (
      <PasswordUnlockScreen
        fallbackReason={fallbackReason}
        onUseBiometrics={showPrompt}
        onSignOut={() => setStep('sign_out')}
      />
    );
  }

  const footer = (
    <>
      <Button label={t('unlock.useBiometrics')} isLoading={isPrompting} onPress={showPrompt} />
      <Button
        variant="link"
        isCompact
        label={t('unlock.usePassword')}
        onPress={() => setStep('password')}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <BiometricHero
        title={t('unlock.title')}
        message={t('unlock.signedInAs', { name: account.displayName })}
      />
      {failureCount > 0 && (
        <Notice
          icon={CircleAlert}
          color="warning"
          message={t('unlock.notRecognised', { count: MAX_BIOMETRIC_FAILURES - failureCount })}
        />
      )}
    </Screen>
  );
}
