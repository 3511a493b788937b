import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { incidentEndpoints } from '@traffic/contract/incidents';
import { z } from 'zod';
import { useAction } from '@/hooks/use-action';
import { go, goBack } from '@/hooks/use-go';
import * as theme from '@/hooks/use-theme';
import { useZodForm } from '@/hooks/use-zod-form';
import { navigator } from '@/stores/open-screens';
import { refusal, renderScreen } from '@/testing/render-screen';
import { Button, LeaveGuard, TextField } from '.';

const Stack = createNativeStackNavigator();
const Blank = () => null;

function Form() {
  const { control } = useZodForm(z.object({ note: z.string() }), { note: '' });
  const save = useAction(incidentEndpoints.report, { onDone: goBack });
  return (
    <>
      <TextField control={control} name="note" label="Note" />
      <Button label="Save" action={save} onPress={() => save.run()} />
      <LeaveGuard control={control} />
    </>
  );
}

async function openForm(typed: string, reply: unknown = {}) {
  const { sent } = renderScreen(
    <NavigationContainer
      ref={navigator}
      initialState={{ index: 1, routes: [{ name: 'Users' }, { name: 'ReportIncident' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Users" component={Blank} />
        <Stack.Screen name="Incident" component={Blank} />
        <Stack.Screen name="ReportIncident" component={Form} />
      </Stack.Navigator>
    </NavigationContainer>,
    { answers: [[incidentEndpoints.report, reply]] },
  );
  jest.mocked(navigator.dispatch).mockRestore();
  const field = await screen.findByLabelText('Note');
  await act(async () => fireEvent.changeText(field, typed));
  return sent;
}

const onTop = () => navigator.getCurrentRoute().name;
const press = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

afterEach(() => jest.restoreAllMocks());

test('an untouched form is left without a question', async () => {
  await openForm('');
  act(goBack);
  expect(onTop()).toBe('Users');
});

test('leaving typed text asks first, and either answer is obeyed', async () => {
  await openForm('Two lanes shut');
  act(goBack);
  await press('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Two lanes shut');
  act(goBack);
  await press('Discard changes');
  expect(onTop()).toBe('Users');
});

test('a successful save moves on without a question', async () => {
  await openForm('Two lanes shut');
  await press('Save');
  await waitFor(() => expect(onTop()).toBe('Users'));
});

test('a refused save still guards the text', async () => {
  const sent = await openForm('Two lanes shut', refusal(409, 'No'));
  await press('Save');
  expect(sent(incidentEndpoints.report)).toHaveLength(1);
  act(goBack);
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test("on the desk, a record that would take the form's panel asks too", async () => {
  jest.spyOn(theme, 'useIsDesk').mockReturnValue(true);
  await openForm('Two lanes shut');
  act(() => go('Incident', { id: 'another' }));
  expect(onTop()).toBe('ReportIncident');
  await press('Discard changes');
  expect(onTop()).toBe('Incident');
});
