export const MIN_PASSWORD_LENGTH = 10;

interface PasswordChangeValues {
  currentPassword: string;
  newPassword: string;
  confirmation: string;
}

type PasswordChangeError = 'required' | 'tooShort' | 'unchanged' | 'mismatch';

export function validatePasswordChange({
  currentPassword,
  newPassword,
  confirmation,
}: PasswordChangeValues): Partial<Record<keyof PasswordChangeValues, PasswordChangeError>> {
  return {
    ...(currentPassword === '' && { currentPassword: 'required' }),
    ...(newPassword === currentPassword && { newPassword: 'unchanged' }),
    // The server counts code points, not UTF-16 units.
    ...([...newPassword].length < MIN_PASSWORD_LENGTH && { newPassword: 'tooShort' }),
    ...(confirmation !== newPassword && { confirmation: 'mismatch' }),
  };
}
