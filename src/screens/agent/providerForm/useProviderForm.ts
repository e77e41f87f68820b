import { useNavigation } from '@react-navigation/native';
import { type FormikProps, useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import type { Provider } from '@models/provider';
import {
  buildFormValues,
  hasUserInput,
  parseFormValues,
  type ProviderFields,
  type ProviderFormValues,
  validateProviderForm,
} from '@models/providerForm';
import type { StackScreenProps } from '@navigation/routes';
import { saveProviderFields } from '@services/providers/saveProvider';
import { findSaveWarnings, type SaveWarnings } from '@services/providers/saveWarnings';

interface ProviderFormState {
  form: FormikProps<ProviderFormValues>;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  /** Set while a submit waits for the agent's confirmation. */
  warnings: SaveWarnings | null;
  dismissWarnings: () => void;
  confirmSave: () => void;
}

/** A submit validates, checks for warnings, saves and then leaves the screen. */
export function useProviderForm(provider: Provider | null): ProviderFormState {
  const { t } = useTranslation('providers');
  const navigation = useNavigation<StackScreenProps<'ProviderForm'>['navigation']>();
  const showToast = useToast();
  // A pull can change provider while the form is open; the agent's edits are relative to this copy.
  const [original] = useState(provider);

  const save = useLocalMutation(
    (context, fields: ProviderFields) => saveProviderFields(context, fields, original),
    { onSuccess: () => showToast({ message: t(original ? 'form.updated' : 'form.added') }) },
  );
  const warningCheck = useLocalMutation(
    (context, fields: ProviderFields) => findSaveWarnings(context, fields, original),
    {
      onSuccess(warnings, fields) {
        if (!warnings) {
          save.mutate(fields);
        }
      },
    },
  );
  const form = useFormik({
    initialValues: buildFormValues(original),
    validate: (values) =>
      Object.fromEntries(
        Object.entries(validateProviderForm(values, original)).map(([name, error]) => [
          name,
          t(`form.errors.${error}`),
        ]),
      ),
    onSubmit: async (values) => warningCheck.mutate(parseFormValues(values)),
  });

  // Leaving in an effect lets the discard guard see hasUnsavedChanges turn false first.
  const savedId = save.data;
  useEffect(() => {
    if (savedId && original) {
      navigation.goBack();
    } else if (savedId) {
      navigation.replace('ProviderDetail', { providerId: savedId });
    }
  }, [navigation, original, savedId]);

  return {
    form,
    hasUnsavedChanges: !savedId && (original ? form.dirty : hasUserInput(form.values)),
    isSaving: warningCheck.isPending || save.isPending || save.isSuccess,
    warnings: warningCheck.data ?? null,
    dismissWarnings: warningCheck.reset,
    confirmSave() {
      warningCheck.reset();
      save.mutate(parseFormValues(form.values));
    },
  };
}
