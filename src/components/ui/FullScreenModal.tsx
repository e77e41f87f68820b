import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { useIsLocked } from '@hooks/useIsLocked';
import { ToastOutlet } from './ToastOutlet';

interface FullScreenModalProps {
  isOpen: boolean;
  label: string;
  /** Called for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the screen. Its children are mounted only while it is open. */
export function FullScreenModal({
  isOpen,
  label,
  onClose,
  children,
}: FullScreenModalProps): ReactNode {
  // A native modal would cover the unlock screen.
  const isLocked = useIsLocked();
  return (
    isOpen &&
    !isLocked && (
      <Modal
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={label}
        onRequestClose={onClose}
      >
        {children}
        <ToastOutlet />
      </Modal>
    )
  );
}
