/** `failed` is one prompt that ended without success; `unavailable` needs the password. */
export type BiometricOutcome = 'success' | 'failed' | 'locked_out' | 'unavailable';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export interface Biometrics {
  isAvailable(): Promise<boolean>;
  enroll(accountId: string, prompt: BiometricPrompt): Promise<BiometricOutcome>;
  authenticate(accountId: string, prompt: BiometricPrompt): Promise<BiometricOutcome>;
  unenroll(accountId: string): Promise<void>;
}
