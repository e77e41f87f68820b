import { type FormikProps, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { saveTerritory } from '@api/endpoints/territories';
import { hasStatus } from '@api/errors';
import { useRemoteMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import type { Polygon } from '@models/geometry';
import { findOutlineError } from '@models/outline';
import type { Territory, TerritoryDetail } from '@models/territory';
import { describeError } from '@services/describeError';

type NameForm = FormikProps<{ name: string }>;

interface TerritoryForm {
  form: NameForm;
  isSaving: boolean;
  savedTerritory: TerritoryDetail | undefined;
}

export function useTerritoryForm(
  territory: Territory | undefined,
  polygon: Polygon,
): TerritoryForm {
  const { t } = useTranslation('territories');
  const showToast = useToast();
  const mutation = useRemoteMutation(
    (api, name: string) => saveTerritory(api, territory?.id, { name, polygon }),
    {
      onSuccess: () => showToast({ message: t('editor.saved') }),
      onError: (error) =>
        hasStatus(error, 409)
          ? form.setFieldError('name', t('editor.nameTaken'))
          : showToast({ kind: 'error', message: describeError(error) }),
    },
  );
  const form: NameForm = useFormik({
    initialValues: { name: territory?.name ?? '' },
    validate: ({ name }) => (name.trim() === '' ? { name: t('editor.nameRequired') } : {}),
    onSubmit: async ({ name }) => {
      if (!findOutlineError(polygon)) {
        mutation.mutate(name);
      }
    },
  });
  return { form, isSaving: mutation.isPending, savedTerritory: mutation.data };
}
