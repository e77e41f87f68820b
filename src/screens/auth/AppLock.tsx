import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useBackButton } from '@hooks/useBackButton';
import { useIsLocked } from '@hooks/useIsLocked';
import { UnlockScreen } from './UnlockScreen';

/** Covers children while the app is locked. They stay mounted, so unlocking loses no input. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('auth');
  const isLocked = useIsLocked();

  // Android's back button and the keyboard would otherwise act on the hidden screen.
  useBackButton(isLocked, () => undefined);
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <View
          role="dialog"
          aria-modal
          aria-label={t('biometrics.unlockPrompt')}
          style={StyleSheet.absoluteFill}
        >
          <UnlockScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
