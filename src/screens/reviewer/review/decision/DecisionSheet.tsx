import type { ReactNode } from 'react';

import { ErrorNotice } from '@components/domain/ErrorNotice';
import type { ButtonProps } from '@components/ui/Button';
import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import type { SheetProps } from '@components/ui/Sheet';
import type { DecisionKind } from '@models/review';
import type { DecisionController } from './useDecision';

interface DecisionSheetProps extends Omit<SheetProps, 'isOpen' | 'onClose' | 'notice' | 'footer'> {
  kind: DecisionKind;
  controller: DecisionController;
  confirm: ButtonProps;
}

export function DecisionSheet({
  kind,
  controller,
  confirm,
  ...sheetProps
}: DecisionSheetProps): ReactNode {
  const { openKind, isSaving, error, closeSheet } = controller;
  return (
    <ConfirmSheet
      isOpen={openKind === kind}
      onClose={closeSheet}
      notice={error && <ErrorNotice error={error} />}
      confirm={{ ...confirm, isLoading: isSaving }}
      {...sheetProps}
    />
  );
}
