import { fireEvent, screen } from '@testing-library/react-native';

/** Of two with one name, the later: a sheet's button rather than the one that opened it. */
export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

export const fill = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
