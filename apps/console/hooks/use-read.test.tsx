import { act } from '@testing-library/react-native';
import { incidentEndpoints } from '@traffic/contract/incidents';
import { refusal, renderScreen } from '@/testing/render-screen';
import { useRead } from './use-read';

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

test('a refusal reaches a screen that has so far looked only at the data', async () => {
  let refuse, handedToBody;
  function Header() {
    handedToBody = useRead(incidentEndpoints.get, { params: { id: 'gone' } });
    return handedToBody.data ? <></> : null;
  }
  renderScreen(<Header />, { answers: [[incidentEndpoints.get, () => new Promise((resolve) => (refuse = resolve))]] });
  await settle();
  refuse(refusal(404, 'There is no such incident'));
  await settle();
  expect(handedToBody.error?.message).toBe('There is no such incident');
});
