import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { NetworkError } from '@api/errors';
import { PasswordFailureNotice } from '@components/domain/PasswordFailureNotice';
import { PasswordField } from '@components/domain/PasswordField';
import { bindTextField } from '@components/ui/bindTextField';
import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import { TextField } from '@components/ui/TextField';
import { useAction } from '@hooks/queries/useMutations';
import { usePasswordForm } from '@hooks/usePasswordForm';
import { useServices } from '@hooks/useServices';
import { signIn } from '@services/session/sessionLifecycle';
import { AuthLayout } from './AuthLayout';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const services = useServices();
  const isExpired = useStore(services.sessionStore, (state) => state.status === 'expired');
  const passwordRef = useRef<TextInput>(null);
  const { form, failure, isLockedOut, clearFailure } = usePasswordForm({
    initialValues: { agentCode: '', password: '' },
    validate: ({ agentCode, password }) => ({
      ...(agentCode.trim() === '' && { agentCode: t('agentCodeRequired') }),
      ...(password === '' && { password: t('passwordRequired') }),
    }),
    submit: (values) => signIn(services, values),
  });

  return (
    <AuthLayout title={t('common:appName')} subtitle={t('tagline')} bottom={<MarketplaceLink />}>
      {isExpired && form.submitCount === 0 && (
        <Notice icon={Info} title={t('expired.title')} message={t('expired.message')} />
      )}
      <TextField
        {...bindTextField(form, 'agentCode')}
        label={t('agentCode')}
        placeholder={t('agentCodePlaceholder')}
        icon={IdCard}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="username"
        maxLength={120}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        {...bindTextField(form, 'password')}
        ref={passwordRef}
        label={t('password')}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <PasswordFailureNotice error={failure} onLockoutEnd={clearFailure} />
      <Button
        label={t(failure instanceof NetworkError ? 'common:actions.retry' : 'signIn')}
        onPress={form.submitForm}
        isLoading={form.isSubmitting}
        isDisabled={isLockedOut}
      />
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('forgotPassword')}
      </Text>
    </AuthLayout>
  );
}

function MarketplaceLink(): ReactNode {
  const { t } = useTranslation('auth');
  const { config, device } = useServices();
  const openMarketplace = useAction(() => device.links.openUrl(config.marketplaceUrl));
  return (
    <RowGroup>
      <ListRow
        title={t('marketplaceTitle')}
        subtitle={t('marketplaceSubtitle')}
        leading={<IconTile icon={Store} />}
        trailing={<Icon icon={ArrowUpRight} />}
        onPress={openMarketplace.mutate}
      />
    </RowGroup>
  );
}
