import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

/** While isDirty, asks before any back action leaves the form. Clear isDirty before a save leaves. */
export function DiscardChangesGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('discard.title')}
      message={t('discard.message')}
      cancelLabel={t('discard.cancel')}
      confirm={{
        variant: 'destructive',
        label: t('discard.confirm'),
        onPress: () => blockedAction && navigation.dispatch(blockedAction),
      }}
    />
  );
}
