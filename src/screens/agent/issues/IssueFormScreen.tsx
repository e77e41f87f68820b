import { type FormikErrors, useFormik } from 'formik';
import type { TFunction } from 'i18next';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { IssueTypeChips } from '@components/issues/IssueTypeChips';
import { ProviderField } from '@components/providerPicker/ProviderField';
import { bindTextField } from '@components/ui/bindTextField';
import { Button } from '@components/ui/Button';
import { DiscardChangesGuard } from '@components/ui/DiscardChangesGuard';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { FieldMessage, TextField } from '@components/ui/TextField';
import { useLocalMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import type { IssueType } from '@models/issue';
import { countCharacters, MAX_TEXT_LENGTH } from '@models/message';
import type { StackScreenProps } from '@navigation/routes';
import { logIssue, type NewIssue } from '@services/issues/logIssue';
import { IssuePhotoField } from './IssuePhotoField';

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

export function IssueFormScreen({ navigation, route }: StackScreenProps<'IssueForm'>): ReactNode {
  const { t } = useTranslation('issues');
  const showToast = useToast();
  const save = useLocalMutation(logIssue, {
    onSuccess: () => showToast({ message: t('form.saved') }),
  });
  const form = useFormik<IssueFormValues>({
    initialValues: {
      type: null,
      text: '',
      providerId: route.params?.providerId ?? null,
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

  const submitButton = (
    <Button
      label={t('form.submit')}
      icon={Send}
      isLoading={save.isPending}
      onPress={form.submitForm}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('logIssue')} />} footer={submitButton}>
      <Column gap={20}>
        <Column gap={8}>
          <Text variant="label" color="textSecondary">
            {t('form.type')}
          </Text>
          <IssueTypeChips
            selectedType={form.values.type}
            onSelect={(type) => form.setFieldValue('type', type)}
          />
          <FieldMessage error={form.touched.type ? form.errors.type : undefined} />
        </Column>
        <TextField
          label={t('form.description')}
          placeholder={t('form.descriptionPlaceholder')}
          multiline
          {...bindTextField(form, 'text')}
        />
        <ProviderField
          label={t('form.provider')}
          providerId={form.values.providerId}
          onChange={(providerId) => form.setFieldValue('providerId', providerId)}
        />
        <IssuePhotoField
          photo={form.values.photo}
          onChange={(photo) => form.setFieldValue('photo', photo)}
        />
      </Column>
      <DiscardChangesGuard isDirty={form.dirty && !savedIssueId} />
    </Screen>
  );
}
