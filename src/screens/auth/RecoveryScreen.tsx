import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/Card';
import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { EmptyState } from '@components/ui/EmptyState';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Screen } from '@components/ui/Screen';
import { SectionHeader } from '@components/ui/SectionHeader';
import { useAction } from '@hooks/queries/useMutations';
import { useServices } from '@hooks/useServices';
import { restoreSession } from '@services/session/sessionLifecycle';
import { discardStoredSession, resetAccountDatabase } from '@services/session/sessionRecovery';

interface RecoveryScreenProps {
  cause: 'restore_failed' | 'key_unreadable';
}

/** A keychain failure is often temporary, so the other actions appear only after a failed retry. */
export function RecoveryScreen({ cause }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const services = useServices();
  const [hasRetried, setHasRetried] = useState(false);
  const [isResetOpen, setIsResetOpen] = useState(false);
  const retry = useAction(() => restoreSession(services), { onSuccess: () => setHasRetried(true) });
  const signOut = useAction(() => discardStoredSession(services));
  const reset = useAction(() =>
    resetAccountDatabase(services).finally(() => setIsResetOpen(false)),
  );

  const retryButton = (
    <Button
      label={t('common:actions.retry')}
      icon={RefreshCw}
      isLoading={retry.isPending}
      onPress={retry.mutate}
    />
  );
  return (
    <Screen footer={retryButton}>
      <EmptyState
        icon={cause === 'key_unreadable' ? KeyRound : TriangleAlert}
        color="warning"
        title={t(`recovery.${cause}`)}
        message={t('recovery.message')}
      />
      {hasRetried && (
        <>
          <SectionHeader title={t('recovery.otherOptions')} />
          <RowGroup>
            <ListRow
              title={t('signOut.action')}
              subtitle={t('recovery.signOutHint')}
              leading={<IconTile icon={LogOut} />}
              onPress={signOut.mutate}
            />
            {cause === 'key_unreadable' && (
              <ListRow
                title={t('recovery.reset')}
                subtitle={t('recovery.resetHint')}
                leading={<IconTile icon={RotateCcw} color="error" />}
                onPress={() => setIsResetOpen(true)}
              />
            )}
          </RowGroup>
        </>
      )}
      <ConfirmSheet
        isOpen={isResetOpen}
        onClose={() => setIsResetOpen(false)}
        title={t('recovery.resetTitle')}
        message={t('recovery.resetMessage')}
        confirm={{
          variant: 'destructive',
          label: t('recovery.resetConfirm'),
          isLoading: reset.isPending,
          onPress: reset.mutate,
        }}
      />
    </Screen>
  );
}
