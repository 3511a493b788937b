import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { junctionEndpoints as api } from '@traffic/contract/junctions';
import { renderScreen } from '@/testing/render-screen';
import { sampleJunction } from '@/testing/sample-junction';
import { PlanSetupScreen } from './plan-setup';

async function open(status: string) {
  const junction = sampleJunction();
  junction.plans[0].status = status;
  const answers = [api.get, api.savePlan, api.confirmPlan].map((endpoint) => [endpoint, junction]);
  const rendered = renderScreen(<PlanSetupScreen junctionId={junction.id} />, { role: 'supervisor', answers });
  await screen.findByLabelText('Plan name');
  return rendered;
}

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('an unsafe edit is named as it is made, and blocks confirming', async () => {
  await open('draft');
  expect(screen.getByRole('button', { name: 'Confirm the plan' })).toBeEnabled();
  fireEvent.press(screen.getAllByRole('checkbox', { name: 'V2' })[0]);
  expect(await screen.findByText(/^Phase “Bağdat Caddesi”: “V1” and “V2” conflict/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm the plan' })).toBeDisabled();
});

test('deleting a group renumbers the phases and conflicts, and a plan on the street is changed only after a warning', async () => {
  const { sent } = await open('confirmed');
  press('Delete: V2');
  fireEvent.changeText(screen.getAllByLabelText('Yellow (s)')[1], '4');
  press('Save the plan');
  expect(await screen.findByText(/is running on the street/)).toBeOnTheScreen();
  press('Confirm');
  await waitFor(() => expect(sent(api.savePlan)).toHaveLength(1));
  expect(sent(api.savePlan)[0].body.plan).toMatchObject({
    conflicts: [
      [0, 2],
      [1, 2],
    ],
    phases: [{ protectedGroups: [0, 1] }, { protectedGroups: [2], yellowSec: 4 }],
  });
});

test('a time out of range is named in its phase, and the bar of the saved plan stays', async () => {
  await open('draft');
  fireEvent.changeText(screen.getAllByLabelText('Yellow (s)')[0], '1');
  expect(await screen.findByText(/^Phase “Bağdat Caddesi”: .*yellow/i)).toBeOnTheScreen();
  expect(screen.getByText('Correct the phases that are marked above.')).toBeOnTheScreen();
  expect(screen.getByText(/^Cycle \d+ s, as last saved$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save the plan' })).toBeDisabled();
});
