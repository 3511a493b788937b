import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AlertToast } from '@/components/alerts/alert-toast';
import { feedback } from '@/services/feedback';
import { forgetSession } from '@/services/session';
import { renderScreen } from '@/testing/render-screen';
import { Sheet } from './sheet';
import { Toasts } from './toasts';

jest.unmock('react-hot-toast/headless');

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  act(feedback.dismissAll);
  jest.useRealTimers();
});

function raiseAlert(onOpen = jest.fn()) {
  const notice = { id: 'a1', title: 'Accident', body: 'Sahil Yolu', urgent: true, onOpen };
  act(() => feedback.alert(<AlertToast {...notice} />, notice.id));
  return onOpen;
}

test('a refusal outlasts a success, and a repeated one shows once', () => {
  renderScreen(<Toasts />);
  act(() => ['No', 'No'].forEach((message) => feedback.error(message)));
  act(() => feedback.success('Saved'));
  expect(screen.getAllByText(/^(No|Saved)$/)).toHaveLength(2);

  act(() => jest.advanceTimersByTime(5_000));
  expect(screen.queryByText('Saved')).toBeNull();
  expect(screen.getByText('No')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(4_000));
  expect(screen.queryByText('No')).toBeNull();
});

test('a toast raised over a sheet stays when the sheet closes', () => {
  function WithSheet() {
    const [open, setOpen] = useState(true);
    return (
      <>
        <Toasts />
        <Sheet title="Edit" open={open} onClose={() => setOpen(false)} />
      </>
    );
  }
  renderScreen(<WithSheet />);
  act(() => feedback.success('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('opening an alert takes its toast away', () => {
  renderScreen(<Toasts />);
  const onOpen = raiseAlert();
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  expect(onOpen).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Accident')).toBeNull();
});

test('signing out leaves no alert on the screen', async () => {
  renderScreen(<Toasts />);
  raiseAlert();
  await act(() => forgetSession({ expired: false }));
  expect(screen.queryByText('Accident')).toBeNull();
});
