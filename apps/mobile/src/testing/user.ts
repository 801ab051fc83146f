import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

/** Waits until the control is there and takes a press. */
export async function press(
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await waitFor(() => expect(control).toBeEnabled());
  await fireEventAsync.press(control);
}

export async function type(label: string | RegExp, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
