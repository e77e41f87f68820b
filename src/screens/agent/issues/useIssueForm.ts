import { useNavigation } from '@react-navigation/native';
import { type FormikErrors, type FormikProps, useFormik } from 'formik';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import type { IssueType } from '@models/issue';
import { countCharacters, MAX_TEXT_LENGTH } from '@models/message';
import type { StackScreenProps } from '@navigation/routes';
import { logIssue, type NewIssue } from '@services/issues/logIssue';

type IssueFormValues = Omit<NewIssue, 'type'> & { type: IssueType | null };

function validateIssue(
  { type, text }: IssueFormValues,
  t: TFunction<'issues'>,
): FormikErrors<IssueFormValues> {
  const errors: FormikErrors<IssueFormValues> = {};
  const count = countCharacters(text);
  if (!type) {
    errors.type = t('form.typeRequired');
  }
  if (count === 0) {
    errors.text = t('form.descriptionRequired');
  } else if (count > MAX_TEXT_LENGTH) {
    errors.text = t('form.descriptionTooLong', { count, limit: MAX_TEXT_LENGTH });
  }
  return errors;
}

interface IssueFormState {
  form: FormikProps<IssueFormValues>;
  isSaving: boolean;
  hasUnsavedChanges: boolean;
}

/** A save replaces the form with the new issue's screen. */
export function useIssueForm(initialProviderId: string | null): IssueFormState {
  const { t } = useTranslation('issues');
  const navigation = useNavigation<StackScreenProps<'IssueForm'>['navigation']>();
  const showToast = useToast();
  const save = useLocalMutation(logIssue, {
    onSuccess: () => showToast({ message: t('form.saved') }),
  });
  const form = useFormik<IssueFormValues>({
    initialValues: {
      type: null,
      text: '',
      providerId: initialProviderId,
      photo: null,
    },
    validate: (values) => validateIssue(values, t),
    onSubmit({ type, ...values }) {
      if (type) {
        save.mutate({ ...values, type });
      }
    },
  });

  const savedIssueId = save.data;
  useEffect(() => {
    if (savedIssueId) {
      navigation.replace('IssueDetail', { issueId: savedIssueId });
    }
  }, [navigation, savedIssueId]);

  return { form, isSaving: save.isPending, hasUnsavedChanges: form.dirty && !savedIssueId };
}
