import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentWorkList } from '@components/domain/UnsentWorkList';
import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { EmptyState } from '@components/ui/EmptyState';
import { Screen } from '@components/ui/Screen';
import { useSignOutPrompt } from '@hooks/useSignOutPrompt';

/** A whole screen, because no sheet opens while the app is locked. */
export function LockedSignOutScreen({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const { title, message, unsentWork, confirm } = useSignOutPrompt();
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('actions.cancel')} onPress={onCancel} fills />
      <Button variant="destructive" fills {...confirm} />
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <EmptyState icon={LogOut} color="warning" title={title} message={message} />
      <UnsentWorkList unsentWork={unsentWork} />
    </Screen>
  );
}
