import type { TextFieldProps } from '@components/ui/TextField';

/** value and onChangeText use the stored form; each field formats it for display. */
export interface IdentityFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  onFocus: () => void;
  onBlur: () => void;
}
