import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { Sheet, type SheetProps } from '@components/ui/Sheet';

interface MovePinSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  onAnswer: (movesPin: boolean) => void;
}

export function MovePinSheet({ onAnswer, ...sheetProps }: MovePinSheetProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('movePin.keep')} onPress={() => onAnswer(false)} fills />
      <Button label={t('movePin.move')} onPress={() => onAnswer(true)} fills />
    </ButtonRow>
  );
  return (
    <Sheet
      {...sheetProps}
      title={t('movePin.title')}
      message={t('movePin.message')}
      footer={footer}
    />
  );
}
