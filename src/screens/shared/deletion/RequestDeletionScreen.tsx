import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { DiscardChangesGuard } from '@components/ui/DiscardChangesGuard';
import { Notice } from '@components/ui/Notice';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { TextField } from '@components/ui/TextField';
import { Timeline } from '@components/ui/Timeline';
import { useRemoteMutation } from '@hooks/queries/useMutations';
import { useIsOffline } from '@hooks/useIsOffline';
import { useSession } from '@hooks/useServices';
import { useToast } from '@hooks/useToast';
import { MAX_REASON_LENGTH } from '@models/textLimits';
import type { StackScreenProps } from '@navigation/routes';
import { requestDeletion } from '@services/privacy/requestDeletion';

const STEPS = [
  { name: 'hidden', icon: EyeOff, color: 'warning' },
  { name: 'reviewed', icon: UserRoundCheck, color: 'info' },
  { name: 'erased', icon: Trash, color: 'error' },
] as const;

export function RequestDeletionScreen({
  navigation,
  route,
}: StackScreenProps<'RequestDeletion'>): ReactNode {
  const { providerId, businessName } = route.params;
  const { t } = useTranslation('deletion', { keyPrefix: 'request' });
  const session = useSession();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const [note, setNote] = useState('');
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const { mutate, isPending, isSuccess } = useRemoteMutation(
    () => requestDeletion(session, { providerId, note: note.trim() || null }),
    { onSuccess: () => showToast({ message: t('recorded') }) },
  );

  useEffect(() => {
    // The screens beneath this one show the provider, which is now hidden.
    if (isSuccess) {
      navigation.popToTop();
    }
  }, [isSuccess, navigation]);

  const submitRequest = () => {
    setIsConfirmOpen(false);
    mutate();
  };
  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        <Button label={t('submit')} isLoading={isPending} onPress={() => setIsConfirmOpen(true)} />
      }
    >
      {isOffline && <Notice icon={CloudOff} message={t(`offline.${session.account.role}`)} />}
      <Column gap={4}>
        <Text role="heading" variant="headline" isUserText>
          {t('headline', { businessName })}
        </Text>
        <Text color="textSecondary">{t('introduction')}</Text>
      </Column>
      <TextField
        label={t('note')}
        placeholder={t('notePlaceholder')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
      <SectionHeader title={t('next')} />
      <Timeline
        entries={STEPS.map(({ name, ...appearance }) => ({
          ...appearance,
          title: t(`${name}.title`),
          subtitle: t(`${name}.subtitle`),
        }))}
      />
      <ConfirmSheet
        isOpen={isConfirmOpen}
        onClose={() => setIsConfirmOpen(false)}
        title={t('confirmTitle', { businessName })}
        isUserText
        message={t('confirmMessage')}
        confirm={{ variant: 'destructive', label: t('confirm'), onPress: submitRequest }}
      />
      <DiscardChangesGuard isDirty={note.trim() !== '' && !isSuccess} />
    </Screen>
  );
}
