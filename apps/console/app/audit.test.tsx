import { screen } from '@testing-library/react-native';
import { auditEndpoints } from '@traffic/contract/identity';
import { renderScreen } from '@/testing/render-screen';
import { AuditScreen } from './audit';

test('an entry says what was done, by whom, and when in the city’s time', async () => {
  const entry = {
    id: 'first',
    userName: null,
    summary: { en: 'The hold expired', tr: '' },
    at: '2026-10-05T04:07:09Z',
  };
  renderScreen(<AuditScreen />, {
    role: 'supervisor',
    answers: [[auditEndpoints.list, { items: [entry], next: null }]],
  });
  expect(await screen.findByText('The hold expired')).toBeOnTheScreen();
  expect(screen.getByText('System · 5 Oct 2026 07:07:09')).toBeOnTheScreen();
});
