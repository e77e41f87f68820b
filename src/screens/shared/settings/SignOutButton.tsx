import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentWorkList } from '@components/domain/UnsentWorkList';
import { Button } from '@components/ui/Button';
import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { useSignOutPrompt } from '@hooks/useSignOutPrompt';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation('auth');
  const { title, message, unsentWork, confirm } = useSignOutPrompt();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        icon={LogOut}
        label={t('signOut.action')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        message={message}
        confirm={{ variant: 'destructive', ...confirm }}
      >
        <UnsentWorkList unsentWork={unsentWork} />
      </ConfirmSheet>
    </>
  );
}
