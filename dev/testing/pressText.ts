import { screen, userEvent } from '@testing-library/react-native';

/** Waits for text, then presses the control that shows it. */
export async function pressText(text: string): Promise<void> {
  await userEvent.press(await screen.findByText(text));
}
