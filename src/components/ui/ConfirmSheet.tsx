import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  confirm: ButtonProps;
  cancelLabel?: string;
}

export function ConfirmSheet({
  confirm,
  cancelLabel,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={cancelLabel ?? t('actions.cancel')}
        onPress={sheetProps.onClose}
        fills
      />
      <Button fills {...confirm} />
    </ButtonRow>
  );
  return <Sheet footer={footer} {...sheetProps} />;
}
