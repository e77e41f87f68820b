import { type FormikErrors, type FormikProps, type FormikValues, useFormik } from 'formik';
import { useState } from 'react';

import { LockoutError } from '@services/session/passwordErrors';
import { logUnexpectedError } from '@utils/errors';
import { useDevice } from './useServices';

interface PasswordFormOptions<Values> {
  initialValues: Values;
  validate: (values: Values) => FormikErrors<Values>;
  submit: (values: Values) => Promise<void>;
}

interface PasswordForm<Values> {
  form: FormikProps<Values>;
  /** The rejection of the latest submission, until a value is edited. */
  failure: unknown;
  isLockedOut: boolean;
  clearFailure: () => void;
}

/** A form whose submission checks a password. */
export function usePasswordForm<Values extends FormikValues>({
  submit,
  ...options
}: PasswordFormOptions<Values>): PasswordForm<Values> {
  const { haptics } = useDevice();
  const [failedAttempt, setFailedAttempt] = useState<{ values: Values; error: unknown }>();
  const clearFailure = () => setFailedAttempt(undefined);
  const form = useFormik({
    ...options,
    async onSubmit(values) {
      clearFailure();
      await submit(values).catch((error: unknown) => {
        logUnexpectedError('password form', error);
        haptics.trigger('warning');
        setFailedAttempt({ values, error });
      });
    },
  });
  // An administrator can end a lockout early, so an edit enables the form again.
  const failure = failedAttempt?.values === form.values ? failedAttempt.error : null;
  return { form, failure, isLockedOut: failure instanceof LockoutError, clearFailure };
}
