import { useFormik } from 'formik';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { hasStatus } from '@api/errors';
import { Logo } from '@components/domain/Logo';
import { PasswordField } from '@components/domain/PasswordField';
import { bindTextField } from '@components/ui/bindTextField';
import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { Screen } from '@components/ui/Screen';
import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { TextField } from '@components/ui/TextField';
import { useAction } from '@hooks/queries/useMutations';
import { useServices } from '@hooks/useServices';
import { describeError } from '@services/describeError';
import { signIn } from '@services/session/sessionLifecycle';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const services = useServices();
  const isExpired = useStore(services.sessionStore, (state) => state.status === 'expired');
  const passwordRef = useRef<TextInput>(null);
  const openMarketplace = useAction(() =>
    services.device.links.openUrl(services.config.marketplaceUrl),
  );
  const form = useFormik({
    initialValues: { agentCode: '', password: '' },
    validate: ({ agentCode, password }) => ({
      ...(agentCode.trim() === '' && { agentCode: t('agentCodeRequired') }),
      ...(password === '' && { password: t('passwordRequired') }),
    }),
    onSubmit: (values, { setStatus }) =>
      signIn(services, values).catch((error: unknown) =>
        setStatus(hasStatus(error, 401) ? t('refused') : describeError(error)),
      ),
  });

  return (
    <Screen>
      <Column gap={16} justify="center" style={styles.form}>
        <Logo />
        <Column gap={6}>
          <Text role="heading" variant="display">
            {t('common:appName')}
          </Text>
          <Text color="textSecondary">{t('tagline')}</Text>
        </Column>
        {isExpired && <Notice icon={Info} message={t('sessionExpired')} />}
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
        {Boolean(form.status) && <Notice icon={CircleAlert} color="error" title={form.status} />}
        <Button label={t('signIn')} onPress={form.submitForm} isLoading={form.isSubmitting} />
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('forgotPassword')}
        </Text>
      </Column>
      <RowGroup>
        <ListRow
          title={t('marketplaceTitle')}
          subtitle={t('marketplaceSubtitle')}
          leading={<IconTile icon={Store} />}
          trailing={<Icon icon={ArrowUpRight} />}
          onPress={openMarketplace.mutate}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { flexGrow: 1, paddingVertical: 20 } });
