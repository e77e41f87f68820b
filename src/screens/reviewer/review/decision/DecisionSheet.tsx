import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { Sheet, type SheetProps } from '@components/ui/Sheet';
import { Row } from '@components/ui/Stack';
import type { DecisionKind } from '@models/review';
import { describeError } from '@services/describeError';
import type { DecisionController } from './useDecision';

interface DecisionSheetProps extends Omit<SheetProps, 'isOpen' | 'onClose' | 'footer'> {
  kind: DecisionKind;
  controller: DecisionController;
  confirm: ButtonProps;
}

/** A failed save shows above the buttons, because the sheet would cover a toast. */
export function DecisionSheet({
  kind,
  controller,
  confirm,
  ...sheetProps
}: DecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { openKind, isSaving, error, closeSheet } = controller;
  const footer = (
    <>
      {error && <Notice icon={CircleAlert} color="error" message={describeError(error)} />}
      <Row gap={10}>
        <Button variant="secondary" label={t('actions.cancel')} onPress={closeSheet} fills />
        <Button isLoading={isSaving} fills {...confirm} />
      </Row>
    </>
  );
  return <Sheet isOpen={openKind === kind} onClose={closeSheet} footer={footer} {...sheetProps} />;
}
