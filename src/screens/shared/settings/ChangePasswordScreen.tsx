import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { PasswordFailureNotice } from '@components/domain/PasswordFailureNotice';
import { PasswordField } from '@components/domain/PasswordField';
import { bindTextField } from '@components/ui/bindTextField';
import { Button } from '@components/ui/Button';
import { DiscardChangesGuard } from '@components/ui/DiscardChangesGuard';
import { Notice } from '@components/ui/Notice';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { Column } from '@components/ui/Stack';
import { useIsOffline } from '@hooks/useIsOffline';
import { usePasswordForm } from '@hooks/usePasswordForm';
import { useServices, useSession } from '@hooks/useServices';
import { useToast } from '@hooks/useToast';
import { MIN_PASSWORD_LENGTH, validatePasswordChange } from '@models/password';
import type { StackScreenProps } from '@navigation/routes';
import { WrongPasswordError } from '@services/session/passwordErrors';
import { changePassword } from '@services/session/passwords';

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'password' });
  const services = useServices();
  const session = useSession();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const newPasswordRef = useRef<TextInput>(null);
  const confirmationRef = useRef<TextInput>(null);
  const [isSaved, setIsSaved] = useState(false);
  const { form, failure, isLockedOut, clearFailure } = usePasswordForm({
    initialValues: { currentPassword: '', newPassword: '', confirmation: '' },
    validate: (values) =>
      Object.fromEntries(
        Object.entries(validatePasswordChange(values)).map(([name, code]) => [
          name,
          t(`errors.${code}`, { count: MIN_PASSWORD_LENGTH }),
        ]),
      ),
    async submit({ currentPassword, newPassword }) {
      await changePassword(services, session, { currentPassword, newPassword });
      showToast({ message: t('changed') });
      setIsSaved(true);
    },
  });
  const isPasswordWrong = failure instanceof WrongPasswordError;

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const submitButton = (
    <Button
      label={t('title')}
      onPress={form.submitForm}
      isLoading={form.isSubmitting}
      isDisabled={isLockedOut}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('title')} />} footer={submitButton}>
      <Column gap={16}>
        {failure && !isPasswordWrong ? (
          <PasswordFailureNotice error={failure} onLockoutEnd={clearFailure} />
        ) : (
          <Notice
            icon={isOffline ? CloudOff : Smartphone}
            message={t(isOffline ? 'offline' : 'otherPhones')}
          />
        )}
        <PasswordField
          {...bindTextField(form, 'currentPassword')}
          {...(isPasswordWrong && { error: t('errors.incorrect') })}
          label={t('current')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
        <PasswordField
          {...bindTextField(form, 'newPassword')}
          ref={newPasswordRef}
          label={t('new')}
          hint={t('newHint', { count: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => confirmationRef.current?.focus()}
        />
        <PasswordField
          {...bindTextField(form, 'confirmation')}
          ref={confirmationRef}
          label={t('confirmation')}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
        />
      </Column>
      <DiscardChangesGuard isDirty={form.dirty && !isSaved} />
    </Screen>
  );
}
