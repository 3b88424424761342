import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { DemoPanelPage } from './DemoPanelPage';

it('shows what the stand-in sent, and moves the clock from where it stands', async () => {
  const now = '2027-03-01T02:30:00.000Z';
  const text = { channel: 'sms', toPhone: '+919876543210', body: 'Kindly pay', at: now };
  const { sent } = await renderScreen(DemoPanelPage, {
    routes: {
      'GET /api/demo/clock': { now },
      'GET /api/demo/gateway': { failing: false, sent: [text] },
      'POST /api/demo/clock': ({ body }) => body,
    },
  });
  expect(await screen.findByText('Kindly pay')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: '+1 day' }));
  await waitFor(() =>
    expect(sent('POST /api/demo/clock')).toMatchObject([
      { body: { now: '2027-03-02T02:30:00.000Z' } },
    ]),
  );
});
