import type { FormikProps } from 'formik';

import type { TextFieldProps } from './TextField';

/** Connects a TextField to a Formik field. Its error shows after a blur or a submit. */
export function bindTextField<Values>(
  form: FormikProps<Values>,
  name: keyof Values & string,
): Pick<TextFieldProps, 'value' | 'error' | 'onChangeText' | 'onBlur'> {
  const { value, error, touched } = form.getFieldMeta<string>(name);
  return {
    value,
    error: touched ? error : undefined,
    onChangeText: (text) => form.setFieldValue(name, text),
    // An empty field that only lost focus is not an error yet.
    onBlur: () => form.setFieldTouched(name, touched || value !== ''),
  };
}
