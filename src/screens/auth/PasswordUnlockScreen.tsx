import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordFailureNotice } from '@components/domain/PasswordFailureNotice';
import { PasswordField } from '@components/domain/PasswordField';
import { bindTextField } from '@components/ui/bindTextField';
import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { usePasswordForm } from '@hooks/usePasswordForm';
import { useServices, useSession } from '@hooks/useServices';
import { unlockWithPassword } from '@services/session/passwords';
import { AuthLayout } from './AuthLayout';
import type { FallbackReason } from './useBiometricUnlock';

interface PasswordUnlockScreenProps {
  /** Null when the user chose the password, and can still use biometrics. */
  fallbackReason: FallbackReason | null;
  onUseBiometrics: () => void;
  onSignOut: () => void;
}

export function PasswordUnlockScreen({
  fallbackReason,
  onUseBiometrics,
  onSignOut,
}: PasswordUnlockScreenProps): ReactNode {
  const { t } = useTranslation('auth');
  const services = useServices();
  const { account } = useSession();
  const { form, failure, isLockedOut, clearFailure } = usePasswordForm({
    initialValues: { password: '' },
    validate: ({ password }) => (password === '' ? { password: t('passwordRequired') } : {}),
    submit: ({ password }) => unlockWithPassword(services, account.id, password),
  });

  return (
    <AuthLayout
      title={t('unlock.title')}
      subtitle={t('unlock.signedInAs', { name: account.displayName })}
      bottom={<Button variant="link" isCompact label={t('unlock.signOut')} onPress={onSignOut} />}
    >
      {fallbackReason && fallbackReason !== 'disabled' && form.submitCount === 0 && (
        <Notice icon={FingerprintPattern} message={t(`unlock.fallback.${fallbackReason}`)} />
      )}
      <PasswordField
        {...bindTextField(form, 'password')}
        label={t('password')}
        hint={t('unlock.passwordHint')}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <PasswordFailureNotice error={failure} onLockoutEnd={clearFailure} />
      <Button
        label={t('unlock.submit')}
        onPress={form.submitForm}
        isLoading={form.isSubmitting}
        isDisabled={isLockedOut}
      />
      {!fallbackReason && (
        <Button
          variant="secondary"
          icon={FingerprintPattern}
          label={t('unlock.useBiometrics')}
          onPress={onUseBiometrics}
        />
      )}
    </AuthLayout>
  );
}
