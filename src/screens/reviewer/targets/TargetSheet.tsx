import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { putTarget, type TargetCollection } from '@api/endpoints/targets';
import { bindTextField } from '@components/ui/bindTextField';
import { Button } from '@components/ui/Button';
import { Sheet } from '@components/ui/Sheet';
import { Row } from '@components/ui/Stack';
import { FieldMessage, TextField } from '@components/ui/TextField';
import { useRemoteMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import { formatMonth } from '@i18n/format';
import { isValidTargetCount, MAX_TARGET_COUNT } from '@models/progress';
import { describeError } from '@services/describeError';

const NO_TARGET = 0;

export interface TargetSubject {
  collection: TargetCollection;
  id: string;
  name: string;
  /** An agent's current target. Null for a territory, whose agents can have different ones. */
  targetCount: number | null;
}

interface TargetSheetProps {
  subject: TargetSubject;
  month: string;
  onClose: () => void;
}

export function TargetSheet({ subject, month, onClose }: TargetSheetProps): ReactNode {
  const { t } = useTranslation('targets');
  const showToast = useToast();
  const { collection, id } = subject;
  const save = useRemoteMutation(
    (api, targetCount: number) => putTarget(api, { month, collection, id, targetCount }),
    {
      onSuccess: ({ agentCount }, targetCount) => {
        onClose();
        const message =
          targetCount === NO_TARGET ? t('form.removed') : t('form.saved', { count: agentCount });
        showToast({ kind: 'success', message });
      },
      // The sheet would cover a toast, so it shows the error itself.
      onError: undefined,
    },
  );
  const form = useFormik({
    initialValues: { targetCount: String(subject.targetCount ?? '') },
    validate: ({ targetCount }) =>
      isValidTargetCount(targetCount)
        ? {}
        : { targetCount: t('form.invalid', { max: MAX_TARGET_COUNT }) },
    onSubmit: ({ targetCount }) => save.mutate(Number(targetCount)),
  });
  const footer = (
    <Row gap={10}>
      {subject.targetCount !== null && (
        <Button
          variant="destructive"
          label={t('form.remove')}
          isDisabled={save.isPending}
          onPress={() => save.mutate(NO_TARGET)}
          fills
        />
      )}
      <Button label={t('form.save')} isLoading={save.isPending} onPress={form.submitForm} fills />
    </Row>
  );
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={subject.name}
      isUserText
      message={t(`form.${collection}Message`, { month: formatMonth(month) })}
      footer={footer}
    >
      <TextField
        label={t(`form.${collection}Label`)}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
        {...bindTextField(form, 'targetCount')}
      />
      {save.isError && <FieldMessage error={describeError(save.error)} />}
    </Sheet>
  );
}
