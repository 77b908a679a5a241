import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control, and applies the updates of the promises that it starts. */
export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  const control =
    screen.queryByRole(role, { name }) ??
    (await screen.findByRole(role, { name }));
  await act(async () => {
    fireEvent.press(control);
  });
}
