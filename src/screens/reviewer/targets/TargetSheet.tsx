import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { putTarget, type TargetCollection } from '@api/endpoints/targets';
import { ErrorNotice } from '@components/domain/ErrorNotice';
import { bindTextField } from '@components/ui/bindTextField';
import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { Sheet } from '@components/ui/Sheet';
import { TextField } from '@components/ui/TextField';
import { useRemoteMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import { formatMonth } from '@i18n/format';
import { isValidTargetCount, MAX_TARGET_COUNT } from '@models/progress';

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
      // The sheet shows the error instead of a toast.
      onError: () => undefined,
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
    <ButtonRow>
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
    </ButtonRow>
  );
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={subject.name}
      isUserText
      message={t(`form.${collection}Message`, { month: formatMonth(month) })}
      notice={save.error && <ErrorNotice error={save.error} />}
      footer={footer}
    >
      <TextField
        label={t(`form.${collection}Label`)}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
        {...bindTextField(form, 'targetCount')}
      />
    </Sheet>
  );
}
