import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import type { SheetProps } from '@components/ui/Sheet';
import { TextField } from '@components/ui/TextField';
import { MAX_REASON_LENGTH } from '@models/textLimits';

interface TypedReasonSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  text: string;
  onChangeText: (text: string) => void;
  onSave: () => void;
}

export function TypedReasonSheet({
  text,
  onChangeText,
  onSave,
  ...sheetProps
}: TypedReasonSheetProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const [isTouched, setIsTouched] = useState(false);
  const isEmpty = text.trim() === '';
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('reasons.otherTitle')}
      confirm={{ label: t('reasons.save'), onPress: isEmpty ? () => setIsTouched(true) : onSave }}
    >
      <TextField
        label={t('reasons.label')}
        value={text}
        onChangeText={onChangeText}
        error={isTouched && isEmpty ? t('reasons.otherRequired') : undefined}
        maxLength={MAX_REASON_LENGTH}
        multiline
        autoFocus
      />
    </ConfirmSheet>
  );
}
