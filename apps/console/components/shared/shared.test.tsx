import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { keyEndpoints, userEndpoints } from '@traffic/contract/identity';
import { toast } from 'react-hot-toast/headless';
import { z } from 'zod';
import { useAction } from '@/hooks/use-action';
import { useRead } from '@/hooks/use-read';
import { useZodForm } from '@/hooks/use-zod-form';
import { refusal, renderScreen } from '@/testing/render-screen';
import { Button, List, NumberField, ReasonSheet, SlideToConfirm, Text, TextField } from '.';

const idle = { pending: false, disabled: false };
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

function Users() {
  const read = useRead(userEndpoints.list);
  return (
    <List
      read={read}
      items={read.data}
      keyOf={({ id }) => id}
      renderItem={({ email }) => <Text>{email}</Text>}
      empty={{ icon: 'people', title: 'No users' }}
    />
  );
}

describe('List', () => {
  const show = (reply) => renderScreen(<Users />, { role: 'supervisor', answers: [[userEndpoints.list, reply]] });

  test('shows its rows', async () => {
    show([{ id: '1', email: 'a@example.org' }]);
    expect(await screen.findByText('a@example.org')).toBeOnTheScreen();
  });

  test('is empty only once the read has said so', async () => {
    show([]);
    expect(screen.queryByText('No users')).toBeNull();
    expect(await screen.findByText('No users')).toBeOnTheScreen();
  });

  test('does not call a failed read empty', async () => {
    show(refusal(500, 'The database is away'));
    expect(await screen.findByText('The database is away')).toBeOnTheScreen();
    expect(screen.queryByText('No users')).toBeNull();
  });
});

describe('NumberField', () => {
  function Speed({ onSubmit }) {
    const { control, handleSubmit } = useZodForm(z.object({ kmh: z.number().max(200) }), { kmh: 50 });
    return (
      <>
        <NumberField control={control} name="kmh" label="Speed" />
        <Button label="Save" onPress={handleSubmit(({ kmh }) => onSubmit(kmh))} />
      </>
    );
  }
  function submit(typed: string) {
    const onSubmit = jest.fn();
    renderScreen(<Speed onSubmit={onSubmit} />);
    fireEvent.changeText(screen.getByLabelText('Speed'), typed);
    press('Save');
    return onSubmit;
  }

  test.each(['12,5', '12.5', ' 12.5 '])('reads "%s"', async (typed) => {
    const onSubmit = submit(typed);
    await waitFor(() => expect(onSubmit).toHaveBeenCalledWith(12.5));
  });

  test.each([
    ['', 'This is required'],
    ['fast', 'Enter a number, such as 12.5'],
    ['201', 'Must be 200 or less'],
  ])('refuses "%s" and keeps it', async (typed, message) => {
    submit(typed);
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed')).toHaveDisplayValue(typed);
  });
});

describe('useAction', () => {
  function IssueKey() {
    const form = useZodForm(keyEndpoints.issue.body, { kind: 'feed', name: 'Probes' });
    const issue = useAction(keyEndpoints.issue, { form, success: 'Issued' });
    return (
      <>
        <TextField control={form.control} name="name" label="Name" />
        <Button label="Issue" action={issue} onPress={() => issue.run({ body: form.getValues() })} />
      </>
    );
  }
  const show = (reply, offline = false) =>
    renderScreen(<IssueKey />, { role: 'supervisor', offline, answers: [[keyEndpoints.issue, reply]] });

  test('a double tap sends once', async () => {
    const { sent } = show({});
    press('Issue');
    press('Issue');
    await waitFor(() => expect(toast.success).toHaveBeenCalledWith('Issued'));
    expect(sent(keyEndpoints.issue)).toHaveLength(1);
  });

  test('a refusal is a toast, or stands beside the field that it names', async () => {
    const replies = [refusal(409, 'Too many keys'), refusal(400, 'That name is taken', 'name')];
    show(() => replies.shift());
    press('Issue');
    await waitFor(() => expect(toast.error).toHaveBeenCalledWith('Too many keys', expect.anything()));
    press('Issue');
    expect(await screen.findByText('That name is taken')).toBeOnTheScreen();
  });

  test('is disabled offline', () => {
    show({}, true);
    expect(screen.getByRole('button', { name: 'Issue' })).toBeDisabled();
  });
});

test('a reason is required, and a quick choice gives one', async () => {
  const onConfirm = jest.fn();
  renderScreen(
    <ReasonSheet
      open
      title="Reject"
      onClose={() => {}}
      quickReasons={['Police on scene']}
      confirmLabel="Confirm"
      action={idle}
      onConfirm={onConfirm}
    />,
  );
  press('Confirm');
  expect(await screen.findByText('This is required')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Police on scene' }));
  press('Confirm');
  await waitFor(() => expect(onConfirm.mock.calls).toEqual([['Police on scene']]));
});

test('slide to confirm ignores a tap and obeys a screen reader', () => {
  const onConfirm = jest.fn();
  renderScreen(<SlideToConfirm label="Slide to apply" buttonLabel="Apply" action={idle} onConfirm={onConfirm} />);
  const control = screen.getByRole('button', { name: /^Apply/ });
  fireEvent.press(control, { nativeEvent: {} });
  expect(onConfirm).not.toHaveBeenCalled();
  fireEvent(control, 'accessibilityAction');
  expect(onConfirm).toHaveBeenCalledTimes(1);
});
