import { act, fireEvent, screen } from '@testing-library/react-native';

/** Of two with one name, the later: a sheet's button rather than the one that opened it. */
export async function press(name: string | RegExp, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => void fireEvent.press(control));
}

export async function fill(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}
